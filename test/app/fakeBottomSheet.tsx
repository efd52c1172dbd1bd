import { Portal } from "@gorhom/portal";

export { PortalProvider as BottomSheetModalProvider } from "@gorhom/portal";
export { ScrollView as BottomSheetScrollView } from "react-native";

/** Renders at the provider, as the library does, but without gestures or animation. */
export function BottomSheetModal({ children }) {
  return <Portal>{children}</Portal>;
}
