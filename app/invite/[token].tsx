export { AcceptInviteScreen as default } from '@/features/team/AcceptInviteScreen';
