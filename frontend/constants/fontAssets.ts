import { SourceCodePro_400Regular } from '@expo-google-fonts/source-code-pro/400Regular';
import { SourceCodePro_700Bold } from '@expo-google-fonts/source-code-pro/700Bold';
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

import { FONTS } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  ...Feather.font,
  [FONTS.regular]: require('../assets/fonts/OpenSauceOne-Regular.ttf'),
  [FONTS.medium]: require('../assets/fonts/OpenSauceOne-Medium.ttf'),
  [FONTS.semibold]: require('../assets/fonts/OpenSauceOne-SemiBold.ttf'),
  [FONTS.bold]: require('../assets/fonts/OpenSauceOne-Bold.ttf'),
  [FONTS.code]: SourceCodePro_400Regular,
  [FONTS.codeBold]: SourceCodePro_700Bold,
};
