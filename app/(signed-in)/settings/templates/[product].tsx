export { TemplateScreen as default } from '@/components/settings/templates/TemplateScreen';
