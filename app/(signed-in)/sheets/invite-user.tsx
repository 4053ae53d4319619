export { InviteUserSheet as default } from '@/components/settings/users/InviteUserSheet';
