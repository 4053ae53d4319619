export { TemplatesScreen as default } from '@/components/settings/templates/TemplatesScreen';
