import { RootLayout } from "../src/screens/root/RootLayout";

export { CrashScreen as ErrorBoundary } from "../src/screens/root/CrashScreen";

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };

export default RootLayout;
