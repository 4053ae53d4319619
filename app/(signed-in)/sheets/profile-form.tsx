export { ProfileSheet as default } from '@/components/settings/ProfileSheet';
