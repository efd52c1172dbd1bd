import { screen } from "expo-router/testing-library";
import { toast } from "sonner-native";

import { fakeDeviceState } from "../app/fakeDeviceState";
import { performAction, pressControl, renderApp } from "../app/renderApp";

const TOAST_TIMEOUT_MS = 5000;

beforeEach(() => {
  // The library keeps its toasts in a global store.
  toast.dismiss();
  // The app logs each verification that an unreachable store fails.
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

/** Starts a new process on Settings, with the production PurchaseService over `store`. */
export function launchSettings(store) {
  const purchases = store.createService(async () => fakeDeviceState.isOnline);
  return renderApp({ url: "/settings", services: { purchases } });
}

export function openPaywall() {
  return pressControl("Get Traceglass Premium");
}

export async function buyPlan(planName) {
  await pressControl(new RegExp(`^${planName}`), "radio");
  await pressControl(new RegExp(`^Buy ${planName}`));
}

export async function launchAndBuy(store, planName) {
  await launchSettings(store);
  await openPaywall();
  await buyPlan(planName);
}

export function getPlanOption(planName) {
  return screen.getByRole("radio", { name: new RegExp(`^${planName}`) });
}

export function setOnline(isOnline) {
  fakeDeviceState.isOnline = isOnline;
  return performAction(() => fakeDeviceState.events.emit("connectivity", isOnline));
}

export function enterForeground() {
  return performAction(() => fakeDeviceState.events.emit("appState", "active"));
}

/** Changes the clock without running timers, as when the app is in the background. */
export function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

export function advanceTime(durationMs) {
  return performAction(() => jest.advanceTimersByTime(durationMs));
}

export function waitForToastDismissal() {
  return advanceTime(TOAST_TIMEOUT_MS);
}
