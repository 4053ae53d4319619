export { NoteFormSheet as default } from '@/components/history/NoteFormSheet';
