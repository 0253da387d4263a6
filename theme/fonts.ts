// Loads the bundled typefaces and the icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import { TYPEFACE } from './tokens';

/** A browser swaps fonts in by itself. A phone must have them before the first text. */
export async function loadTypefaces(): Promise<void> {
  const loading = loadAsync({
    [TYPEFACE.regular]: BricolageGrotesque_400Regular,
    [TYPEFACE.medium]: BricolageGrotesque_600SemiBold,
    [TYPEFACE.bold]: BricolageGrotesque_700Bold,
    ...Ionicons.font,
    // Without them the system's typeface serves.
  }).catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
