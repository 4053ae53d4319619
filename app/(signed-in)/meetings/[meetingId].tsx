export { MeetingScreen as default } from '@/components/meetings/MeetingScreen';
