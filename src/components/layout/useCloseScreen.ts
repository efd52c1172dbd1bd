import { router, useNavigation } from "expo-router";
import { useCallback } from "react";

/** Returns the function that closes the calling screen. Once it is closed, a call does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // Unlike router.back, this takes effect at once, so a second call finds the screen unfocused.
    if (navigation.canGoBack()) navigation.goBack();
    // A screen that a link opened may have no screen beneath it.
    else router.replace("/");
  }, [navigation]);
}
