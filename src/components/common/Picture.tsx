import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

export interface PictureProps extends Pick<
  ImageProps,
  "contentFit" | "blurRadius" | "allowDownscaling"
> {
  uri: string | null;
  /** Shown if `uri` is null or does not load. */
  fallback?: ReactNode;
  onError?: () => void;
}

/** Fills its parent with a user's picture, which is never cached on disk. */
export function Picture({ uri, fallback, onError, ...imageProps }: PictureProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (!uri || uri === failedUri) return fallback;

  function handleError(): void {
    setFailedUri(uri);
    onError?.();
  }

  return (
    <Image
      alt=""
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      draggable={false}
      onError={handleError}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
