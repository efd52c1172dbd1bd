/** The link that announces a share, and the routes that only a check may open. */
const NON_NAVIGATING_LINK = /\/(expo-sharing|analysing|batch|choose-file)\b/;

/** Returns the path that an incoming link opens, or null to stay on the current screen. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!NON_NAVIGATING_LINK.test(link.path)) return link.path;
  return link.initial ? "/" : null;
}
