import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold_Italic } from '@expo-google-fonts/barlow-condensed/700Bold_Italic';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { FontDisplay, useFonts } from 'expo-font';

/** Returns true once the fonts have loaded or failed; the system font replaces a failed one. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Barlow_500Medium: { uri: Barlow_500Medium, display: FontDisplay.SWAP },
    Barlow_600SemiBold: { uri: Barlow_600SemiBold, display: FontDisplay.SWAP },
    BarlowCondensed_600SemiBold: { uri: BarlowCondensed_600SemiBold, display: FontDisplay.SWAP },
    BarlowCondensed_700Bold_Italic: { uri: BarlowCondensed_700Bold_Italic, display: FontDisplay.SWAP },
  });
  return isLoaded || error !== null;
}
