export { OfferFormSheet as default } from '@/components/offers/OfferFormSheet';
