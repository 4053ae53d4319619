export { TodaySectionScreen as default } from '@/components/today/TodaySectionScreen';
