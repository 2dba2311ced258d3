export { SetupScreen as default } from '@/features/locations/SetupScreen';
