import { useEffect, useRef } from "react";

import { deleteTemporaryFiles } from "../checks/JobFiles";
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
      deleteTemporaryFiles(files, uris);
    };
  }, [files]);

  return function deleteOnUnmount(uri) {
    if (urisRef.current) urisRef.current.push(uri);
    else deleteTemporaryFiles(files, [uri]);
  };
}
