export { BankSheet as default } from '@/components/settings/banks/BankSheet';
