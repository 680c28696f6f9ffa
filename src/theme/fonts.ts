import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** For expo-font's `useFonts`. With the icons among them, no row draws once without its icon. */
export const fontAssets = {
  BebasNeue_400Regular,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};
