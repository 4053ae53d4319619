export { TaskFormScreen as default } from '@/components/tasks/TaskFormScreen';
