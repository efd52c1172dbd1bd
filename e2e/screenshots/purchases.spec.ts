import { expect } from "@playwright/test";

import { describeVariants, test } from "./describeVariants";

const DAY_MS = 24 * 60 * 60 * 1000;

function findPlanMessage(app, key, planId) {
  return app.findMessage(key, { plan: app.t(`paywall.plan.${planId}`) });
}

describeVariants(() => {
  test.describe("the Paywall without prices", () => {
    test("loading", async ({ app, capture }) => {
      await app.stubMethod("services.purchases.getPlans", "pending");

      await app.openPaywall();

      await capture("paywall-loading", "paywall.loadingPrices");
    });

    test("offline", async ({ app, capture }) => {
      await app.setFakeStore({ mode: "offline" });

      await app.openPaywall();

      await capture("paywall-offline", "paywall.error.offline.body");
    });

    test("no reply from the store", async ({ app, capture }) => {
      await app.stubMethod("services.purchases.getPlans", "rejected");
      await app.runInApp(({ premium }) => premium.setState({ restoreStatus: "failed" }));

      await app.openPaywall();

      await expect(app.findMessage("paywall.error.failed.title")).toBeVisible();
      await capture("paywall-no-answer", "paywall.retryRestore");
    });
  });

  test.describe("a first purchase", () => {
    test.beforeEach(({ app }) => app.openPaywall());

    test("plans", async ({ app, capture }) => {
      await capture("paywall", app.findMessage("paywall.renewal.yearly"));
      await capture("paywall-plans", "paywall.planDetail.lifetime");
    });

    test("list of generators", async ({ app, capture }) => {
      await app.findMessage("paywall.benefit.deep.title").click();

      await capture("paywall-generators", "paywall.generators.title");
    });

    test("running", async ({ app, capture, page }) => {
      await app.stubMethod("services.purchases.buy", "pending");

      await app.buyPlan("weekly");

      await capture("paywall-buying", page.locator("[aria-busy=true]"));
    });

    test("failed", async ({ app, capture }) => {
      await app.setFakeStore({ mode: "failure" });

      await app.buyPlan("yearly");

      await capture("paywall-failed", "paywall.purchase.failed.title");
    });

    test("completed", async ({ app, capture }) => {
      await app.buyPlan("weekly");

      await capture("settings-subscriber", "paywall.activated");
    });
  });

  test.describe("a pending subscription", () => {
    test.beforeEach(async ({ app }) => {
      await app.setFakeStore({ mode: "pending" });
      await app.openPaywall();
      await app.buyPlan("weekly");
      await app.press("common.close");
      // The toast has the same text as the notice, until it closes.
      await expect(findPlanMessage(app, "paywall.purchase.pending.title", "weekly")).toHaveCount(1);
    });

    test("in Settings", async ({ capture }) => {
      await capture("settings-pending", "paywall.purchase.pending.body");
    });

    test("on the Paywall", async ({ app, capture }) => {
      await app.press("settings.freeTitle");

      await capture("paywall-pending", "paywall.awaitingApproval");
    });

    test("approved", async ({ app, capture }) => {
      await app.grantPremium("weekly");

      await capture("settings-approved", findPlanMessage(app, "paywall.approved", "weekly"));
    });
  });

  test.describe("a subscriber's switch to Lifetime", () => {
    test.beforeEach(async ({ app }) => {
      await app.grantPremium("weekly");
      await app.openTab("settings");
      await app.press("settings.upgrade");
    });

    test("offer", async ({ app, capture }) => {
      await expect(app.findMessage("paywall.renewal.upgrade")).toBeVisible();
      await capture("paywall-upgrade", "paywall.planDetail.lifetime");
    });

    test("reminder to cancel the subscription", async ({ app, capture }) => {
      const toast = findPlanMessage(app, "paywall.upgraded", "weekly");

      await app.buyPlan("lifetime");
      await toast.waitFor();
      await toast.waitFor({ state: "hidden" });

      await capture("settings-cancel-subscription", "paywall.purchase.redundant.body");
    });
  });

  test.describe("a suspended subscription", () => {
    test.beforeEach(({ app }) =>
      app.runInApp(({ services }) => services.purchases.suspendPlan("yearly")),
    );

    test("on the Paywall", async ({ app, capture }) => {
      await app.openPaywall();

      await expect(app.findControl("common.premiumName", "heading")).toBeVisible();
      await capture("paywall-suspended", "paywall.purchase.suspended.body");
    });

    test("in Settings", async ({ app, capture }) => {
      await app.openTab("settings");

      await capture("settings-suspended", "paywall.purchase.suspended.body");
    });
  });

  test.describe("an unconfirmed renewal", () => {
    test.beforeEach(({ app }) => {
      const expiresAt = new Date(Date.now() - DAY_MS).toISOString();
      return app.runInApp(({ premium }, state) => premium.setState(state), {
        isOnline: false,
        entitlement: { isPremium: true, plan: "weekly", expiresAt },
      });
    });

    test("on Home", async ({ capture }) => {
      await capture("home-unconfirmed", "settings.unconfirmedBadge");
    });

    test("in Settings", async ({ app, capture }) => {
      await app.openTab("settings");

      await capture("settings-unconfirmed", "paywall.purchase.unconfirmed.title");
    });
  });

  test.describe("Restore purchases", () => {
    test.beforeEach(({ app }) => app.openTab("settings"));

    test("nothing to restore", async ({ app, capture }) => {
      await app.press("settings.restore");

      await capture("settings-nothing-to-restore", "paywall.nothingToRestore");
    });

    test("offline", async ({ app, capture }) => {
      await app.setFakeStore({ mode: "offline" });

      await app.press("settings.restore");

      await capture("settings-restore-offline", "paywall.error.offline.title");
    });

    test("restored", async ({ app, capture }) => {
      await app.setFakeStore({
        entitlement: { isPremium: true, plan: "lifetime", expiresAt: null },
      });

      await app.press("settings.restore");

      await capture("settings-restored", "paywall.restored");
    });
  });
});
