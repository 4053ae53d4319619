export { ClientFormSheet as default } from '@/components/clients/ClientFormSheet';
