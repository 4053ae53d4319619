export { ActivationScreen as default } from '@/components/auth/ActivationScreen';
