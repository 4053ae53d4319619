export { ImportColumnsSheet as default } from '@/components/imports/ImportColumnsSheet';
