const { json } = require("node:stream/consumers");

const findChromium = require("../findChromium.cjs");

/** Launched on the first request. It exits with the dev server. */
let pendingBrowser;

async function renderPdf({ html, width, height, margin }) {
  const { chromium } = require("@playwright/test");
  pendingBrowser ??= chromium.launch({ executablePath: findChromium() });
  const page = await (await pendingBrowser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    const pageRule = `<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt }</style>`;
    await page.setContent(html + pageRule);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/**
 * Answers `POST /print` with a PDF. A page cannot print to a file, so the dev server does it with
 * Chromium, the engine that expo-print uses on Android.
 */
module.exports = function handlePrintRequest(request, response, next) {
  if (request.method !== "POST" || request.url !== "/print") return next();
  json(request)
    .then(renderPdf)
    .then(
      (pdf) => response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf),
      (error) => response.writeHead(500, { "Content-Type": "text/plain" }).end(error.message),
    );
};
