export { GuestDetailScreen as default } from '@/features/guest/GuestDetailScreen';
