export { CrashScreen as ErrorBoundary } from '../src/navigation/CrashScreen';
export { RootLayout as default } from '../src/navigation/RootLayout';

/** Puts the tabs under a screen that a link opens, so that going back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };
