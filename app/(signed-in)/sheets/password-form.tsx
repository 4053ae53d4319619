export { PasswordSheet as default } from '@/components/settings/PasswordSheet';
