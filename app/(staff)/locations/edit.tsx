export { EditLocationScreen as default } from '@/features/locations/EditLocationScreen';
