export { CreditSplitFormSheet as default } from '@/components/commissions/CreditSplitFormSheet';
