export { LinkSignInScreen as default } from '@/features/auth/LinkSignInScreen';
