export { EditGuestScreen as default } from '@/features/guest/EditGuestScreen';
