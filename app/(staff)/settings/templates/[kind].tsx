export { TemplateScreen as default } from '@/features/texts/templates/TemplateScreen';
