export { TemplateItemSheet as default } from '@/components/settings/templates/TemplateItemSheet';
