export { SignWaiverScreen as default } from '@/features/waiver/SignWaiverScreen';
