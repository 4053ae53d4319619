export { GoalSheet as default } from '@/components/settings/goals/GoalSheet';
