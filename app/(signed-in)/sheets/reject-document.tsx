export { RejectionSheet as default } from '@/components/documents/viewer/RejectionSheet';
