import { launchStores } from "../../../test/app/launchStores";

import { fakeDeviceState } from "../../../test/app/fakeDeviceState";

// These strings are what each version wrote to users' phones. Never edit them: add a migration.

test("reads the settings of version 1", async () => {
  fakeDeviceState.storage.keyValuesById.state = {
    settings: `{"state":{"theme":"dark","locale":"de","keepThumbnails":false,"isDeepDetectionEnabled":false},"version":1}`,
  };

  const app = await launchStores();

  expect(app.settings.getState()).toMatchObject({
    theme: "dark",
    locale: "de",
    keepThumbnails: false,
    isDeepDetectionEnabled: false,
  });
});

test("reads the entitlement of version 1", async () => {
  fakeDeviceState.isOnline = false;
  fakeDeviceState.storage.keyValuesById.state = {
    entitlement: `{"state":{"entitlement":{"isPremium":true,"plan":"yearly","expiresAt":"2028-01-09T10:00:00.000Z"},"lastVerifiedAt":"2027-01-09T10:00:00.000Z"},"version":1}`,
  };

  const app = await launchStores();

  expect(app.premium.getState()).toMatchObject({
    entitlement: { isPremium: true, plan: "yearly", expiresAt: "2028-01-09T10:00:00.000Z" },
    lastVerifiedAt: "2027-01-09T10:00:00.000Z",
  });
});

test("takes the verification time of version 1 as the latest time seen", async () => {
  fakeDeviceState.isOnline = false;
  fakeDeviceState.storage.keyValuesById.state = {
    entitlement: `{"state":{"entitlement":{"isPremium":true,"plan":"weekly","expiresAt":"2030-01-08T10:00:00.000Z"},"lastVerifiedAt":"2030-01-01T10:00:00.000Z"},"version":1}`,
  };

  const app = await launchStores();

  expect(app.premium.getState().latestTimeMs).toBe(Date.parse("2030-01-01T10:00:00.000Z"));
});

test("reads the approval request of entitlement version 2", async () => {
  fakeDeviceState.isOnline = false;
  fakeDeviceState.storage.keyValuesById.state = {
    entitlement: `{"state":{"entitlement":{"isPremium":false,"plan":"none","expiresAt":null},"lastVerifiedAt":"2027-01-09T10:00:00.000Z","approvalRequest":{"plan":"weekly","expiresAtMs":1799575200000},"latestTimeMs":1799488800000},"version":2}`,
  };

  const app = await launchStores();

  expect(app.premium.getState().approvalRequest).toEqual({
    plan: "weekly",
    expiresAtMs: 1799575200000,
  });
});

test("reads the free-check ids of version 1 from the secure store", async () => {
  fakeDeviceState.storage.secureItems.freeCheckIds = `["0b0e7c1c-58a3-4c0e-9a43-0d6f5f1f8a11"]`;

  const app = await launchStores();

  expect(app.usage.getState().remainingFreeChecks).toBe(1);
});
