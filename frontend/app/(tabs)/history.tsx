export { HistoryScreen as default } from '../../src/features/history/screens/HistoryScreen';
