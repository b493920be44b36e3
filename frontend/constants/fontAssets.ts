import { SourceCodePro_400Regular } from '@expo-google-fonts/source-code-pro/400Regular';
import { SourceCodePro_700Bold } from '@expo-google-fonts/source-code-pro/700Bold';
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

import openSauceBold from '../assets/fonts/OpenSauceOne-Bold.ttf';
import openSauceMedium from '../assets/fonts/OpenSauceOne-Medium.ttf';
import openSauceRegular from '../assets/fonts/OpenSauceOne-Regular.ttf';
import openSauceSemiBold from '../assets/fonts/OpenSauceOne-SemiBold.ttf';
import { FONTS } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  ...Feather.font,
  [FONTS.regular]: openSauceRegular,
  [FONTS.medium]: openSauceMedium,
  [FONTS.semibold]: openSauceSemiBold,
  [FONTS.bold]: openSauceBold,
  [FONTS.code]: SourceCodePro_400Regular,
  [FONTS.codeBold]: SourceCodePro_700Bold,
};
