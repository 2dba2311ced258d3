export { TemplatesScreen as default } from '@/features/texts/templates/TemplatesScreen';
