import { useEffect, useRef } from "react";

import type { FileService } from "../services/FileService";
import { logFailure } from "../services/logFailure";
import { useApp } from "../store/AppContext";

/**
 * Returns a function that ties the temporary file `uri` to the caller: the file is deleted when the
 * caller unmounts, or at once if it already has.
 */
export function useDeletionOnUnmount(): (uri: string) => void {
  const { files } = useApp().services;
  /** Null while unmounted. */
  const urisRef = useRef<string[] | null>(null);

  useEffect(() => {
    const uris: string[] = [];
    urisRef.current = uris;
    return () => {
      urisRef.current = null;
      for (const uri of uris) deleteFile(files, uri);
    };
  }, [files]);

  return function deleteOnUnmount(uri) {
    if (urisRef.current) urisRef.current.push(uri);
    else deleteFile(files, uri);
  };
}

function deleteFile(files: FileService, uri: string): void {
  files.deleteTemporaryFile(uri).catch(logFailure("Deleting a temporary file"));
}
