export { BanksScreen as default } from '@/components/settings/banks/BanksScreen';
