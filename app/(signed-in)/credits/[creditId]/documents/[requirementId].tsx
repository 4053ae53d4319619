export { ViewerScreen as default } from '@/components/documents/viewer/ViewerScreen';
