export { PracticeScreen as default } from '../../src/features/practice/screens/PracticeScreen';
