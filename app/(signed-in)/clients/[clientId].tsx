export { ClientDetailScreen as default } from '@/components/clients/ClientDetailScreen';
