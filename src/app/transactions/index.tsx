export { FilteredHistoryScreen as default } from '@/features/history/history-screen';
