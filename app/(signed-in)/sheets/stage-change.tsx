export { StageChangeSheet as default } from '@/components/stages/StageChangeSheet';
