export { StageRevertSheet as default } from '@/components/stages/StageRevertSheet';
