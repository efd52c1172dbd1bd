import { describeVariants, test } from "./describeVariants";

describeVariants(() => {
  test.beforeEach(({ app }) => app.openTab("settings"));

  test("settings: free user", async ({ capture }) => {
    await capture("settings-free", "settings.freeTitle");
  });

  test("settings: languages", async ({ app, capture, page }) => {
    await app.press("settings.language");

    await capture("settings-language", page.getByRole("radio", { name: "Español" }));
  });

  for (const pageName of ["about", "privacy", "terms"]) {
    test(`page: ${pageName}`, async ({ app, capture }) => {
      await app.press(`${pageName}.title`);

      await capture(pageName, `${pageName}.intro`);
    });
  }

  test.describe("licences", () => {
    function findPackageRow(page) {
      return page.getByRole("button", { name: "@exodus/bytes" });
    }

    test.beforeEach(({ app }) => app.press("settings.licenses"));

    test("software", async ({ capture, page }) => {
      await capture("licenses", findPackageRow(page));
    });

    test("data", async ({ app, capture }) => {
      await app.press("licenses.data", "radio");

      await capture("licenses-data", "licenses.dataIntro");
    });

    test("text of a licence", async ({ capture, page }) => {
      await findPackageRow(page).click();

      const sheet = page.getByRole("dialog").filter({ hasText: "Permission is hereby granted" });
      await capture("license-text", sheet);
    });
  });
});
