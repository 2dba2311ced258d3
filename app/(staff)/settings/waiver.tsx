export { WaiverScreen as default } from '@/features/settings/WaiverScreen';
