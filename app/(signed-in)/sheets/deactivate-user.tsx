export { DeactivateUserSheet as default } from '@/components/settings/users/DeactivateUserSheet';
