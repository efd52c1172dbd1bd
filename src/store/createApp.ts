import { openDatabaseAsync } from "expo-sqlite";
import type { StoreApi } from "zustand/vanilla";

import { BatchJournal } from "../checks/BatchJournal";
import type { CheckQueue } from "../checks/CheckQueue";
import { CheckRepository } from "../checks/CheckRepository";
import { createDatabase, DATABASE_NAME } from "../checks/Database";
import type { Services } from "../services/Services";
import { createCheckQueue } from "./createCheckQueue";
import { createHistoryStore, type HistoryState } from "./historyStore";
import { createInputStore, type InputState } from "./inputStore";
import { createPremiumStore, selectIsPremium, type PremiumState } from "./premiumStore";
import { applySettings, createSettingsStore, type SettingsState } from "./settingsStore";
import { createUsageStore, type UsageState } from "./usageStore";

/** The services of one entry point and the stores that are built on them. */
export interface App {
  services: Services;
  repository: CheckRepository;
  settings: StoreApi<SettingsState>;
  premium: StoreApi<PremiumState>;
  usage: StoreApi<UsageState>;
  history: StoreApi<HistoryState>;
  queue: CheckQueue;
  input: StoreApi<InputState>;
}

export function createApp(services: Services): App {
  const database = createDatabase(() => openDatabaseAsync(DATABASE_NAME));
  const repository = new CheckRepository(database);
  const settings = createSettingsStore();
  const premium = createPremiumStore(services.purchases);
  const usage = createUsageStore(repository, services.secureStore);
  const history = createHistoryStore(repository, services.thumbnails, settings);
  const queue = createCheckQueue({
    services,
    repository,
    journal: new BatchJournal(database, repository),
    history,
    settings,
    usage,
    isPremium: () => selectIsPremium(premium.getState()),
  });
  const input = createInputStore(services, queue);

  applySettings(settings.getState());
  settings.subscribe(applySettings);
  return { services, repository, settings, premium, usage, history, queue, input };
}
