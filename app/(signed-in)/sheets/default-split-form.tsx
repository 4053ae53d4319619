export { DefaultSplitFormScreen as default } from '@/components/commissions/DefaultSplitFormScreen';
