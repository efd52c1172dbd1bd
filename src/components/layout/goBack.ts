import { router } from "expo-router";

/** A screen that a link opened may have no screen beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
