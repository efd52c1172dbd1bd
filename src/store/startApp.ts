import { addEventListener as addLinkListener } from "expo-linking";
import { AppState } from "react-native";

import { logFailure } from "../services/logFailure";
import type { App } from "./createApp";
import { startPremiumSync } from "./premiumStore";
import { applySettings } from "./settingsStore";

/** Runs the launch tasks and subscribes to the platform's events. Returns the stop function. */
export function startApp(app: App): () => void {
  const launch = runLaunchTasks(app);

  function receivePendingInput(): void {
    void launch.then(app.input.getState().receivePendingInput);
  }

  const stopPremiumSync = startPremiumSync(app.premium, app.services);
  const linkSubscription = addLinkListener("url", receivePendingInput);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    // VACUUM blocks other queries, so it runs while the app is in the background.
    if (appState !== "active") return void vacuumDatabase(app);
    // Android changes the device language without restarting the app.
    applySettings(app.settings.getState());
    receivePendingInput();
  });

  return () => {
    stopPremiumSync();
    linkSubscription.remove();
    appStateSubscription.remove();
  };
}

async function runLaunchTasks(app: App): Promise<void> {
  await Promise.all([
    app.usage.getState().reconcileUsage(),
    app.history
      .getState()
      .repairHistory(app.settings.getState())
      .catch(logFailure("Opening the history")),
  ]);
  await app.queue.restoreBatch().catch(logFailure("Restoring the batch"));
  await app.input.getState().receivePendingInput();
  await Promise.all([
    app.services.files.deleteOrphanedFiles().catch(logFailure("Deleting orphaned files")),
    app.services.files.excludeStorageFromBackups().catch(logFailure("Excluding backups")),
    vacuumDatabase(app),
  ]);
}

async function vacuumDatabase(app: App): Promise<void> {
  await app.repository.vacuumAfterDeletions().catch(logFailure("Vacuuming the database"));
}
