import { test as baseTest, expect } from "@playwright/test";

import { AppPage } from "./AppPage";

/** Provides the opened app. Any console error or request beyond the dev server fails the test. */
export const test = baseTest.extend({
  allowsConsoleErrors: [false, { option: true }],

  requestedUrls: ({ context, page }, runTest) => {
    const urls = [];
    page.on("websocket", (socket) => urls.push(socket.url()));
    context.on("request", (request) => urls.push(request.url()));
    return runTest(urls);
  },

  app: async ({ allowsConsoleErrors, baseURL, locale, page, requestedUrls }, runTest) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      // Chromium requests the tab's icon on each navigation, even while offline.
      const isAboutTabIcon = message.location().url.endsWith("/favicon.ico");
      if (message.type() === "error" && !isAboutTabIcon) errors.push(message.text());
    });

    // Fast Refresh would reload the page if a source file were saved during the test.
    await page.routeWebSocket("**/hot", () => {});

    const app = new AppPage(page, locale.split("-")[0]);
    await app.open();
    await runTest(app);

    // blob: and data: URLs have no host.
    const allowedHosts = ["", new URL(baseURL).host];
    expect(requestedUrls.filter((url) => !allowedHosts.includes(new URL(url).host))).toEqual([]);
    if (!allowsConsoleErrors) expect(errors).toEqual([]);
  },
});
