import { PDF_PAGE, type PrintingService } from "../../src/services/PrintingService";

/** Prints through the dev server. See printMiddleware.cjs. */
export function createBrowserPrintingService(): PrintingService {
  return {
    async renderPdf(html) {
      const body = JSON.stringify({ html, ...PDF_PAGE });
      const response = await fetch("/print", { method: "POST", body });
      if (!response.ok) {
        throw new Error(`POST /print returned ${response.status}: ${await response.text()}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
