export { TaskFormSheet as default } from '@/components/tasks/TaskFormSheet';
