export { FigureCreditsScreen as default } from '@/components/reports/FigureCreditsScreen';
