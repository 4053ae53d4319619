export { SigningCorrectionSheet as default } from '@/components/stages/SigningCorrectionSheet';
