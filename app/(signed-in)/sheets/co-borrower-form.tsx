export { CoBorrowerSheet as default } from '@/components/documents/checklist/CoBorrowerSheet';
