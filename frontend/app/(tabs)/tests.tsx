export { TestsScreen as default } from '../../src/features/shared-tests/screens/TestsScreen';
