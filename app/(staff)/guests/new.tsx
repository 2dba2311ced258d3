export { AddGuestScreen as default } from '@/features/guest/AddGuestScreen';
