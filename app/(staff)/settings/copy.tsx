export { CopyScreen as default } from '@/features/settings/copy/CopyScreen';
