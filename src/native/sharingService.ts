import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "../services/Services";

export function createNativeSharingService(): SharingService {
  return {
    shareImage: (uri) => shareAsync(uri, { mimeType: "image/png" }),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
