import { expect } from "@playwright/test";

import { describeVariants, test } from "./describeVariants";

const DAY_MS = 24 * 60 * 60 * 1000;

function findPlanText(app, key, planId) {
  return app.findText(app.t(key, { plan: app.t(`paywall.plan.${planId}`) }));
}

async function buyPlan(app, planId) {
  await app.page
    .getByRole("radio", { name: new RegExp(`^${app.t(`paywall.plan.${planId}`)}`) })
    .click();
  await app.page.getByRole("button", { name: "$" }).click();
}

async function openPaywall(app) {
  await app.openTab("settings");
  await app.press("settings.freeTitle");
}

describeVariants(() => {
  test("a first purchase", async ({ app, capture }) => {
    await app.setFakeStore({ mode: "offline", isDelayed: true });
    await openPaywall(app);
    await capture("paywall-loading", "paywall.loadingPrices");
    await capture("paywall-offline", "common.tryAgain");
    await app.setFakeStore({ mode: "failure", isDelayed: false });
    await app.press("common.tryAgain");
    await capture("paywall-plans", "paywall.planDetail.lifetime");
    await capture("paywall", "common.premiumName");
    await app.findText(app.t("paywall.benefit.deep.title")).click();
    await capture("paywall-generators", "paywall.generators.title");
    await app.press("common.close");
    await buyPlan(app, "yearly");
    await capture("paywall-failed", "paywall.purchase.failed.title");
    await app.setFakeStore({ mode: "success", isDelayed: true });
    await buyPlan(app, "weekly");
    await capture("paywall-buying", "paywall.renewal.weekly");
    await capture("settings-subscriber", "paywall.activated");
  });

  test("a pending subscription, and a switch to Lifetime", async ({ app, capture }) => {
    await app.setFakeStore({ mode: "pending" });
    await openPaywall(app);
    await buyPlan(app, "weekly");
    await app.press("common.close");
    await expect(findPlanText(app, "paywall.purchase.pending.title", "weekly")).toHaveCount(1);
    await capture("settings-pending", "paywall.purchase.pending.body");
    await app.press("settings.freeTitle");
    await capture("paywall-pending", "paywall.awaitingApproval");

    await app.runInApp(({ services }) => services.purchases.grantPlan("weekly"));
    await capture("settings-approved", "settings.upgrade");
    await expect(findPlanText(app, "paywall.approved", "weekly")).toBeHidden();
    await app.setFakeStore({ mode: "success" });
    await app.press("settings.upgrade");
    await capture("paywall-upgrade", "paywall.planDetail.lifetime");
    await buyPlan(app, "lifetime");
    await expect(findPlanText(app, "paywall.upgraded", "weekly")).toBeVisible();
    await expect(findPlanText(app, "paywall.upgraded", "weekly")).toBeHidden();
    await capture("settings-cancel-subscription", "paywall.purchase.redundant.body");
  });

  test("a subscription that needs attention", async ({ app, capture, context }) => {
    await app.runInApp(({ services }) => services.purchases.suspendPlan("yearly"));
    await openPaywall(app);
    await capture("paywall-suspended", "paywall.purchase.suspended.body");
    await app.press("common.close");
    await capture("settings-suspended", "paywall.purchase.suspended.body");

    await context.setOffline(true);
    await app.runInApp(
      ({ premium }, expiresAt) =>
        premium.setState({ entitlement: { isPremium: true, plan: "weekly", expiresAt } }),
      new Date(Date.now() - DAY_MS).toISOString(),
    );
    await capture("settings-unconfirmed", "paywall.purchase.unconfirmed.title");
    await app.openTab("home");
    await capture("home-unconfirmed", "settings.unconfirmedBadge");
  });

  test("restoring", async ({ app, capture }) => {
    await app.openTab("settings");
    await capture("settings-free", "settings.theme");
    await app.press("settings.restore");
    await capture("settings-nothing-to-restore", "paywall.nothingToRestore");
    await app.setFakeStore({ mode: "offline" });
    await app.press("settings.restore");
    await capture("settings-restore-offline", "paywall.error.offline.title");
    await expect(app.findText(app.t("paywall.error.offline.title"))).toBeHidden();
    await app.stubMethod("services.purchases.getPlans", "rejected");
    await app.press("settings.freeTitle");
    await capture("paywall-no-answer", "paywall.retryRestore");
    const entitlement = { isPremium: true, plan: "lifetime", expiresAt: null };
    await app.setFakeStore({ mode: "success", entitlement });
    await app.press("paywall.retryRestore");
    await capture("settings-restored", "paywall.restored");
  });

  test("the pages of Settings", async ({ app, capture, page }) => {
    await app.openTab("settings");
    for (const pageName of ["about", "privacy", "terms"]) {
      await app.press(`${pageName}.title`);
      await capture(pageName, `${pageName}.intro`);
      await app.press("common.back");
    }
    await app.press("settings.language");
    await capture("settings-language", "settings.systemLanguage");
    await page.getByRole("dialog").getByRole("radio", { checked: true }).click();
    await app.press("settings.licenses");
    await app.press("licenses.data", "radio");
    await capture("licenses-data", "licenses.dataIntro");
    await app.press("licenses.software", "radio");
    await capture("licenses", "licenses.software");
    await page.getByRole("button", { name: "@exodus/bytes" }).click();
    const sheet = page.getByRole("dialog").filter({ hasText: "Permission is hereby granted" });
    await capture("license-text", sheet);
  });
});
