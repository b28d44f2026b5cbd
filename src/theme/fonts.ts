import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { Heebo_800ExtraBold } from '@expo-google-fonts/heebo/800ExtraBold';
import { useFonts } from 'expo-font';

/** Also true when loading failed, since the system's font is better than no app. */
export function useFontsSettled(): boolean {
  const [areLoaded, error] = useFonts({ Heebo_400Regular, Heebo_700Bold, Heebo_800ExtraBold });
  return areLoaded || error !== null;
}
