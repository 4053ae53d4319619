export { DefaultSplitFormSheet as default } from '@/components/commissions/DefaultSplitFormSheet';
