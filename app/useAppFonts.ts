// Each weight has its own import, because a package's root would bundle all of them.
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. If it failed, the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    BebasNeue_400Regular,
    DMMono_500Medium,
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_700Bold,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
