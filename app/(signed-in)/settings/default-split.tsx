export { DefaultSplitScreen as default } from '@/components/commissions/DefaultSplitScreen';
