export { AddLocationScreen as default } from '@/features/locations/AddLocationScreen';
