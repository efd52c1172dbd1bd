import { Image, type ImageContentFit } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

interface PictureProps {
  uri: string | null;
  contentFit?: ImageContentFit;
  /** Shown if `uri` is null or does not load. */
  fallback?: ReactNode;
}

/** Fills its parent with a user's picture, which is never cached on disk. */
export function Picture({ uri, contentFit = "cover", fallback }: PictureProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (!uri || uri === failedUri) return fallback;

  return (
    <Image
      alt=""
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={contentFit}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
