export { PackageSheet as default } from '@/components/documents/package/PackageSheet';
