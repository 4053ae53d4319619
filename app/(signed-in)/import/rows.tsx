export { ImportRowsScreen as default } from '@/components/imports/ImportRowsScreen';
