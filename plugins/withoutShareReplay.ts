import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withMainActivity } from "expo/config-plugins";

const KOTLIN_SOURCE = `\
    val isRestored = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    val isShare = intent.action == android.content.Intent.ACTION_SEND ||
      intent.action == android.content.Intent.ACTION_SEND_MULTIPLE
    if (isRestored && isShare) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`;

/**
 * Android recreates an activity with the intent that first launched it. expo-sharing would report
 * that old share again, and the app would spend a check on it.
 */
export default function withoutShareReplay(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: "without-share-replay",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });
}
