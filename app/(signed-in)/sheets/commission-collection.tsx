export { CollectionFormSheet as default } from '@/components/commissions/CollectionFormSheet';
