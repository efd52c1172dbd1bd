import { openDatabaseAsync } from "expo-sqlite";
import type { StoreApi } from "zustand/vanilla";

import { CheckRepository } from "../checks/CheckRepository";
import { createDatabase, DATABASE_NAME } from "../checks/Database";
import { createTemporaryFiles, type TemporaryFiles } from "../checks/TemporaryFiles";
import type { Services } from "../services/Services";
import { createAnalysisStore, type AnalysisState } from "./analysisStore";
import { applySettings } from "./applySettings";
import { createHistoryStore, type HistoryState } from "./historyStore";
import { createInputStore, type InputState } from "./inputStore";
import { createPremiumStore, type PremiumState } from "./premiumStore";
import { createPromptStore, type PromptState } from "./promptStore";
import { createSettingsStore, type SettingsState } from "./settingsStore";
import { createUsageStore, type UsageState } from "./usageStore";

/** The services of one entry point and the stores that are built on them. */
export interface App {
  services: Services;
  repository: CheckRepository;
  temporaryFiles: TemporaryFiles;
  settings: StoreApi<SettingsState>;
  premium: StoreApi<PremiumState>;
  usage: StoreApi<UsageState>;
  history: StoreApi<HistoryState>;
  prompts: StoreApi<PromptState>;
  analysis: StoreApi<AnalysisState>;
  input: StoreApi<InputState>;
}

export function createApp(services: Services): App {
  const repository = new CheckRepository(createDatabase(() => openDatabaseAsync(DATABASE_NAME)));
  const temporaryFiles = createTemporaryFiles(services.files, (uri) => isFileInUse(app, uri));
  const base = {
    services,
    repository,
    temporaryFiles,
    settings: createSettingsStore(),
    premium: createPremiumStore(services.purchases),
    usage: createUsageStore(repository, services.secureStore),
    history: createHistoryStore(repository, services.thumbnails),
    prompts: createPromptStore(),
  };
  const analysis = createAnalysisStore(base);
  const input = createInputStore({ ...base, analysis });
  const app: App = { ...base, analysis, input };

  applySettings(app.settings.getState());
  app.settings.subscribe(applySettings);
  for (const store of [app.prompts, analysis, input]) {
    store.subscribe(temporaryFiles.deleteUnusedFiles);
  }
  return app;
}

function isFileInUse(app: App, uri: string): boolean {
  const { status, request, progress, openResult } = app.analysis.getState();
  // "Check again" in the duplicate prompt repeats the latest request.
  const isRequestNeeded = status !== "idle" || app.prompts.getState().prompt?.type === "duplicate";
  return [
    isRequestNeeded && request?.file.uri,
    isRequestNeeded && progress.preview.imageUri,
    openResult?.file.uri,
    openResult?.previewUri,
    app.input.getState().waitingFile?.uri,
  ].includes(uri);
}
