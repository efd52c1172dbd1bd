import NetInfo from "@react-native-community/netinfo";
import { setItemAsync } from "expo-secure-store";
import "./mockNativeModules";
import { createNativeServices } from "../createNativeServices";

jest.mock("../../../modules/store-billing", () => ({ NativeStoreBilling: {} }));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  setItemAsync: jest.fn(),
}));

test("turns off NetInfo's reachability request", () => {
  createNativeServices();

  const [configuration] = NetInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as isOnline %s", (isConnected, expected) => {
  const listener = jest.fn();
  createNativeServices().network.subscribeToConnectivity(listener);

  const [emitState] = NetInfo.addEventListener.mock.calls[0];
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test("offers no plans in airplane mode", async () => {
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });

  const plans = createNativeServices().purchases.getPlans();

  await expect(plans).rejects.toMatchObject({ code: "offline" });
});

test("keeps secure store items on this device", async () => {
  await createNativeServices().secureStore.setItem("key", "value");

  expect(setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "this device only",
  });
});
