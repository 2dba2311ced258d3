import { withLanguage } from '@/features/language/withLanguage';
import { RootLayout } from '@/features/shell/RootLayout';

export default withLanguage(RootLayout);
