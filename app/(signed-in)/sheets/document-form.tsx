export { RequirementFormSheet as default } from '@/components/documents/checklist/RequirementFormSheet';
