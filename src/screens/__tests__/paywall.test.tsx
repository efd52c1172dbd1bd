import { screen } from "expo-router/testing-library";

import { phone } from "../../../test/app/phone";
import { getPathname, performAction, pressControl, renderApp } from "../../../test/app/renderApp";
import { buildCheck } from "../../../test/builders/buildCheck";

const CHECK = buildCheck({ id: "saved" });
const RESULT_PATH = "/result/saved";

/** Opens the Paywall from a result, and returns the fake store. */
async function openPaywall(storeState = {}) {
  const { services } = await renderApp({ checks: [CHECK], url: RESULT_PATH });
  services.purchases.state.setState(storeState);
  await pressControl("See full report");
  return services.purchases;
}

test("a purchase returns to the screen that opened the Paywall, with Premium", async () => {
  await openPaywall();

  await pressControl("Buy Yearly for $19.99");

  expect(getPathname()).toBe(RESULT_PATH);
  await pressControl("See full report");
  expect(getPathname()).toBe("/report/saved");
});

test("a slow purchase shows a busy button and is not assumed", async () => {
  const purchases = await openPaywall();
  purchases.state.setState({ isDelayed: true });

  await pressControl(/^Buy/);

  expect(screen.getByRole("button", { name: /^Buy/ })).toBeBusy();
  expect(getPathname()).toBe("/paywall");
});

test("a cancelled purchase leaves the Paywall open without an error", async () => {
  await openPaywall({ mode: "cancel" });

  await pressControl(/^Buy/);

  expect(screen.getByRole("button", { name: /^Buy/ })).toBeEnabled();
  expect(screen.queryByText("The purchase didn’t go through")).toBeNull();
});

test("a failed purchase is reported", async () => {
  await openPaywall({ mode: "failure" });

  await pressControl(/^Buy/);

  expect(screen.getByText("The purchase didn’t go through")).toBeOnTheScreen();
});

test("a pending purchase gives Premium only after its approval", async () => {
  const purchases = await openPaywall({ mode: "pending" });
  await pressControl(/^Buy/);
  expect(screen.getByText("Waiting for approval")).toBeOnTheScreen();

  await performAction(() => purchases.grantPlan("yearly"));

  expect(getPathname()).toBe(RESULT_PATH);
});

test("an unreachable store is reported, and the Paywall stays closable", async () => {
  await openPaywall({ mode: "offline" });
  expect(screen.getByText("Purchases unavailable offline")).toBeOnTheScreen();

  await pressControl("Close");

  expect(getPathname()).toBe(RESULT_PATH);
});

test("the plans appear when the connection returns", async () => {
  phone.isOnline = false;
  await openPaywall();
  expect(screen.getByText("Purchases unavailable offline")).toBeOnTheScreen();

  await performAction(() => phone.events.emit("connectivity", true));

  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("Restore returns to the opener if the account has a purchase", async () => {
  await openPaywall({ entitlement: { isPremium: true, plan: "lifetime", expiresAt: null } });

  await pressControl("Restore");

  expect(getPathname()).toBe(RESULT_PATH);
});

test("Restore says so if the account has no purchase", async () => {
  await openPaywall();

  await pressControl("Restore");

  expect(screen.getByText("No purchases to restore")).toBeOnTheScreen();
});

test("a free user's link to the report opens the Paywall", async () => {
  await renderApp({ checks: [CHECK], url: "/report/saved" });

  expect(getPathname()).toBe("/paywall");
  await pressControl("Close");
  expect(getPathname()).toBe("/");
});

test("a free user's link to the card shows the watermark", async () => {
  await renderApp({ checks: [CHECK], url: "/card/saved" });

  expect(screen.getByText("Checked with Traceglass")).toBeOnTheScreen();
});

test("a refund closes the open report", async () => {
  const app = await renderApp({ plan: "yearly", checks: [CHECK], url: "/report/saved" });

  await performAction(app.services.purchases.revokeEntitlement);

  expect(getPathname()).toBe("/paywall");
});

test("a grace period that ended in the background closes the open report offline", async () => {
  phone.isOnline = false;
  await renderApp({ plan: "weekly", checks: [CHECK], url: "/report/saved" });

  jest.setSystemTime(new Date(2028, 0));
  await performAction(() => phone.events.emit("appState", "active"));

  expect(getPathname()).toBe("/paywall");
});
