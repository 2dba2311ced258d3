export { StaffLayout as default } from '@/features/shell/StaffLayout';
