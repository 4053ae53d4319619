export { OfferFormScreen as default } from '@/components/offers/OfferFormScreen';
