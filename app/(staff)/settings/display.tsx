export { DisplaySettingsScreen as default } from '@/features/display/DisplaySettingsScreen';
