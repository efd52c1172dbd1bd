import { AppState } from "react-native";

import { createApp } from "../../src/store/createApp";
import { createFakeServices } from "./createFakeServices";
import { subscribeToDeviceEvent } from "./fakeDeviceState";

/** Noon in the local time zone. */
const START_TIME = new Date(2027, 2, 10, 12);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_, listener) => subscribeToDeviceEvent("appState", listener));
  jest
    .spyOn(jest.requireMock("expo-linking"), "addEventListener")
    .mockImplementation(subscribeToDeviceEvent);
});

/** `plan` is a purchase that the store has confirmed, and `checks` are already in History. */
export async function createTestApp({ plan, checks = [], services } = {}) {
  const app = createApp({ ...createFakeServices(), ...services });
  if (plan) await app.premium.getState().buyPlan(plan);
  for (const check of checks) await app.repository.saveCheck(check, { isFreeCheck: false });
  return app;
}
