export { AgencySheet as default } from '@/components/settings/AgencySheet';
