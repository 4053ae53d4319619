export { RateFormSheet as default } from '@/components/commissions/RateFormSheet';
