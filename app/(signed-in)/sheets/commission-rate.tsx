export { RateFormScreen as default } from '@/components/commissions/RateFormScreen';
