export { TermsScreen as default } from '../../src/features/settings/screens/TermsScreen';
