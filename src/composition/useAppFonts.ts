import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/theme';

/** Returns true once loading has ended. After an error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Manrope_400Regular,
    [FONT_FAMILIES.semiBold]: Manrope_600SemiBold,
    [FONT_FAMILIES.bold]: Manrope_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
