export { FieldsScreen as default } from '@/features/settings/fields/FieldsScreen';
