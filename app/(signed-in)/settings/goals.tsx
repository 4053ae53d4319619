export { GoalsScreen as default } from '@/components/settings/goals/GoalsScreen';
