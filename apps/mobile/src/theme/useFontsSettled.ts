// One weight at a time: the package's index would ship all fourteen files.
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { useFonts } from "expo-font";

import { fonts } from "./fonts";

/** Also true after a failure, when the app goes on in the system's font. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: Figtree_400Regular,
    [fonts.semibold]: Figtree_600SemiBold,
    [fonts.bold]: Figtree_700Bold,
  });
  return isLoaded || error !== null;
}
