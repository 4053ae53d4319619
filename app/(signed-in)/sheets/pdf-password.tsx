export { PdfPasswordSheet as default } from '@/components/documents/upload/PdfPasswordSheet';
