export { ReassignClientSheet as default } from '@/components/settings/users/ReassignClientSheet';
