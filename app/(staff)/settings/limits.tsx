export { HoursScreen as default } from '@/features/settings/hours/HoursScreen';
