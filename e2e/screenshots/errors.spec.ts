import { describeVariants, test } from "./describeVariants";

describeVariants(() => {
  test("an unknown route", async ({ app, capture }) => {
    await app.open("/unknown");

    await capture("unknown-route", "errors.notFoundTitle");
  });

  test.describe(() => {
    test.use({ allowsConsoleErrors: true });

    test("error boundary", async ({ app, capture, page }) => {
      // The development build's error overlay would cover the screen.
      await page.addStyleTag({ content: "body > :not(#root) { display: none !important }" });
      await app.runInApp(({ history }) => history.setState({ recentChecks: {} }));

      await capture("error-boundary", "errors.crashTitle");
    });
  });
});
