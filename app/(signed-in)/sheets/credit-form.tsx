export { CreditFormSheet as default } from '@/components/credits/CreditFormSheet';
