export { UsersScreen as default } from '@/components/settings/users/UsersScreen';
