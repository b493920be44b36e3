export { NewTestScreen as default } from '../../../src/features/shared-tests/screens/NewTestScreen';
