import type { NetworkService } from "../../src/services/Services";

export function createBrowserNetworkService(): NetworkService {
  return {
    subscribeToConnectivity(listener) {
      const controller = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener("online", reportState, { signal: controller.signal });
      window.addEventListener("offline", reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  };
}
