export { PortalScreen as default } from '@/components/portal-links/PortalScreen';
