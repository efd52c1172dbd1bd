import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { PDF_PAGE, type PrintingService } from "../services/Services";
import { deleteTemporaryFile } from "./files/temporaryFiles";

async function renderPdf(html: string): Promise<Uint8Array> {
  const { width, height, margin } = PDF_PAGE;
  // iOS takes the margin from `margins`, and Android from an `@page` rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const pageRule = Platform.OS === "android" ? `<style>@page { margin: ${margin}pt }</style>` : "";
  const { uri } = await printToFileAsync({ html: html + pageRule, width, height, margins });
  try {
    return await new File(uri).bytes();
  } finally {
    await deleteTemporaryFile(uri);
  }
}

export function createNativePrintingService(): PrintingService {
  return { renderPdf };
}
