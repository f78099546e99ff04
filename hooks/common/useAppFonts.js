import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular/index.js';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium/index.js';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold/index.js';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold/index.js';
import { useFonts } from 'expo-font';

/** Returns true once the bundled fonts have loaded, or have failed and left the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  return isLoaded || error !== null;
}
