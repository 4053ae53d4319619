export { CreditDetailScreen as default } from '@/components/credits/CreditDetailScreen';
