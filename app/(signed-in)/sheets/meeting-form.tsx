export { MeetingFormSheet as default } from '@/components/meetings/MeetingFormSheet';
