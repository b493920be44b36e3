export { LanguagesScreen as default } from '../../src/features/languages/screens/LanguagesScreen';
