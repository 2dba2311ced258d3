export { DetailsScreen as default } from '@/features/settings/DetailsScreen';
