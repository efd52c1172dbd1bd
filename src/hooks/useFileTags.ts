import { useEffect, useState } from "react";

import { readFileTags, type FileTags } from "../analysis/details/readFileTags";
import { type FileService, withOpenedFile } from "../services/FileService";
import { logFailure } from "../services/logFailure";
import { useApp } from "../store/AppContext";

export type FileTagsLookup =
  { status: "no_file" | "loading" | "failed" } | ({ status: "loaded" } & FileTags);

/** Reads the tags of the file at `uri`. They stay in memory, and only while the caller is mounted. */
export function useFileTags(uri: string | undefined): FileTagsLookup {
  const { files } = useApp().services;
  const [settled, setSettled] = useState<{ uri: string; lookup: FileTagsLookup } | null>(null);

  useEffect(() => {
    if (!uri) return;
    const controller = new AbortController();
    void loadFileTags(files, uri, controller.signal).then((lookup) => {
      if (!controller.signal.aborted) setSettled({ uri, lookup });
    });
    return () => controller.abort();
  }, [files, uri]);

  if (!uri) return { status: "no_file" };
  return settled?.uri === uri ? settled.lookup : { status: "loading" };
}

async function loadFileTags(
  files: FileService,
  uri: string,
  signal: AbortSignal,
): Promise<FileTagsLookup> {
  try {
    const fileTags = await withOpenedFile(
      files,
      uri,
      ({ source }) => readFileTags(source, signal),
      signal,
    );
    return { status: "loaded", ...fileTags };
  } catch (error) {
    if (!signal.aborted) logFailure("Reading the tags")(error);
    return { status: "failed" };
  }
}
