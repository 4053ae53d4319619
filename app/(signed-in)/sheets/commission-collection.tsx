export { CollectionFormScreen as default } from '@/components/commissions/CollectionFormScreen';
