import { fireEvent, screen } from "expo-router/testing-library";

import { router } from "expo-router";
import { FullWindowOverlay } from "react-native-screens";

import { fakeDeviceState } from "../../../test/app/fakeDeviceState";
import { getPathname, performAction, pressControl, renderApp } from "../../../test/app/renderApp";
import { buildCheck } from "../../../test/builders/buildCheck";
import { KNOWN_GENERATOR_NAMES } from "../../analysis/pixels/knownGenerators";

const CHECK = buildCheck({ id: "saved" });
const RESULT_PATH = "/result/saved";

/** Opens the Paywall from a result, and returns the fake store. */
async function openPaywall(storeState = {}) {
  const { services } = await renderApp({ checks: [CHECK], url: RESULT_PATH });
  services.purchases.state.setState(storeState);
  await pressControl("See full report");
  return services.purchases;
}

describe("a purchase", () => {
  beforeEach(async () => {
    await openPaywall();
    await pressControl("Buy Yearly for $19.99");
  });

  test("returns to the screen that opened the Paywall", () => {
    expect(getPathname()).toBe(RESULT_PATH);
  });

  test("unlocks the report", async () => {
    await pressControl("See full report");

    expect(getPathname()).toBe("/report/saved");
  });
});

test("every price is the store's own text, whatever the app's language", async () => {
  const app = await renderApp({ url: "/paywall" });

  await performAction(() => app.settings.setState({ locale: "de" }));

  const priceTexts = screen.getAllByText(/\$/).map((element) => element.children.join(""));
  expect(priceTexts).toEqual(["$2.99", "$19.99", "$39.99", expect.stringContaining("$19.99")]);
});

test("Yearly states its saving over Weekly", async () => {
  await renderApp({ url: "/paywall" });

  expect(screen.getByText("87% less than paying weekly")).toBeOnTheScreen();
});

test("the Deep Detection benefit opens the list of every known generator", async () => {
  await renderApp({ url: "/paywall" });

  await pressControl(/^Deep Detection/);

  for (const name of KNOWN_GENERATOR_NAMES) expect(screen.getByText(name)).toBeOnTheScreen();
});

test("a toast does not use the overlay that hides the screen from VoiceOver", async () => {
  await renderApp({ url: "/paywall" });

  await pressControl("Restore");

  expect(screen.getByText("No purchases to restore")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
});

test("two presses of Close before the next render close only the Paywall", async () => {
  await renderApp();
  await performAction(() => router.push("/terms"));
  await performAction(() => router.push("/paywall"));
  const closeButton = screen.getByRole("button", { name: "Close" });

  await performAction(() => {
    fireEvent.press(closeButton);
    fireEvent.press(closeButton);
  });

  expect(getPathname()).toBe("/terms");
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

test("a pending purchase keeps the Paywall open", async () => {
  await openPaywall({ mode: "pending" });

  await pressControl(/^Buy/);

  expect(screen.getByText("Waiting for approval")).toBeOnTheScreen();
  expect(getPathname()).toBe("/paywall");
});

test("the approval of a pending purchase closes the Paywall", async () => {
  const purchases = await openPaywall({ mode: "pending" });
  await pressControl(/^Buy/);

  await performAction(() => purchases.grantPlan("yearly"));

  expect(getPathname()).toBe(RESULT_PATH);
});

describe("an unreachable store", () => {
  beforeEach(async () => {
    await openPaywall({ mode: "offline" });
  });

  test("is reported", () => {
    expect(screen.getByText("Purchases unavailable offline")).toBeOnTheScreen();
  });

  test("does not block Close", async () => {
    await pressControl("Close");

    expect(getPathname()).toBe(RESULT_PATH);
  });
});

test("the plans appear when the connection returns", async () => {
  fakeDeviceState.isOnline = false;
  await openPaywall();
  expect(screen.getByText("Purchases unavailable offline")).toBeOnTheScreen();

  await performAction(() => fakeDeviceState.events.emit("connectivity", true));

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

describe("a free user's link to the report", () => {
  beforeEach(async () => {
    await renderApp({ checks: [CHECK], url: "/report/saved" });
  });

  test("opens the Paywall", () => {
    expect(getPathname()).toBe("/paywall");
  });

  test("has Home beneath the Paywall", async () => {
    await pressControl("Close");

    expect(getPathname()).toBe("/");
  });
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
  fakeDeviceState.isOnline = false;
  await renderApp({ plan: "weekly", checks: [CHECK], url: "/report/saved" });

  jest.setSystemTime(new Date(2028, 0));
  await performAction(() => fakeDeviceState.events.emit("appState", "active"));

  expect(getPathname()).toBe("/paywall");
});

test("Lifetime is active after an offline relaunch", async () => {
  const app = await renderApp();
  await pressControl("2 of 2 free checks left");
  await pressControl(/^Lifetime/, "radio");
  await pressControl(/^Buy Lifetime/);

  fakeDeviceState.isOnline = false;
  app.services.purchases.state.setState({ mode: "offline" });
  await renderApp();

  expect(screen.getByRole("button", { name: "Premium" })).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Deep Detection" })).toBeChecked();
});
