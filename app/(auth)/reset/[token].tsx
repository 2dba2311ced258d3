import { onLinkedServer } from '@/features/server/onLinkedServer';
import { deferred } from '@/features/shell/deferred';

export default onLinkedServer(deferred('ResetPasswordScreen'));
