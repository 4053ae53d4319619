export { CreditSplitFormScreen as default } from '@/components/commissions/CreditSplitFormScreen';
