import { router, useNavigationContainerRef } from "expo-router";
import { useEffect } from "react";

import type { QueueState } from "../../checks/CheckQueue";
import { isJobPending, type JobState } from "../../checks/JobState";
import { i18n } from "../../i18n/i18n";
import { useApp } from "../../store/AppContext";
import type { App } from "../../store/createApp";
import { getBatchPath, getResultPath } from "../../store/jobPaths";
import { selectIsPremium } from "../../store/premiumStore";
import { showToast } from "../../store/showToast";

type Navigation = ReturnType<typeof useNavigationContainerRef>;
type Unsubscribe = () => void;

/** The screens on which the check of locked files may start without interrupting the user. */
const IDLE_PATH_PATTERN = /^\/(\(tabs\)|choose-file|batch\/)/;

/** Opens the screens that the jobs' state calls for, and removes a job when its screen is left. */
export function useJobNavigation(): void {
  const app = useApp();
  const navigation = useNavigationContainerRef();
  useEffect(() => subscribeToSingleJob(app, navigation), [app, navigation]);
  useEffect(() => subscribeToBatch(app, navigation), [app, navigation]);
  useEffect(() => subscribeToLockedFiles(app, navigation), [app, navigation]);
  useEffect(() => subscribeToClosedRoutes(app, navigation), [app, navigation]);
}

/** Lists the paths of the root stack, from the bottom up. */
function listOpenPaths(navigation: Navigation): string[] {
  const routes = navigation.isReady() ? navigation.getRootState().routes[0]?.state?.routes : [];
  return (routes ?? []).map(({ name, params }) => {
    const { id = "" } = (params ?? {}) as { id?: string };
    return `/${name.replace("[id]", id)}`;
  });
}

/** Shows the open batch, or else Home, and closes every screen above it. */
function openBaseScreen(state: QueueState, navigation: Navigation): void {
  const batchPath = getBatchPath(state);
  if (batchPath && listOpenPaths(navigation).includes(batchPath))
    return router.dismissTo(batchPath);
  router.dismissTo("/");
  if (batchPath) router.push(batchPath);
}

/** A duplicate or an unreadable file is usually known at once, and then needs no screen. */
function hasVisibleProgress({ status, progress }: JobState): boolean {
  const isHashingInSteps = progress.hashedFraction > 0 && progress.hashedFraction < 1;
  return status === "waiting" || isHashingInSteps || progress.description !== null;
}

function subscribeToSingleJob({ queue }: App, navigation: Navigation): Unsubscribe {
  // The router applies its actions after the next render, so its state can lag behind this.
  let isAnalysingRequested = false;

  return queue.store.subscribe((state, previousState) => {
    const job = state.singleJob;
    const previousJob = previousState.singleJob;
    if (!job || job === previousJob) return;
    if (job.id !== previousJob?.id && !job.checkToReplace) openBaseScreen(state, navigation);

    if (isJobPending(job)) {
      if (isAnalysingRequested || !hasVisibleProgress(job)) return;
      isAnalysingRequested = true;
      return router.push("/analysing");
    }

    const resultPath = getResultPath(state);
    if (isAnalysingRequested) {
      isAnalysingRequested = false;
      // A link may have opened another screen above it.
      router.dismissTo("/analysing");
      if (!resultPath) router.back();
      else if (listOpenPaths(navigation).includes(resultPath)) router.dismissTo(resultPath);
      else router.replace(resultPath);
    } else if (resultPath && resultPath !== getResultPath(previousState)) {
      router.push(resultPath);
    }
  });
}

function subscribeToBatch({ queue }: App, navigation: Navigation): Unsubscribe {
  // The error boundary resets the navigator, while a batch keeps running.
  if (getBatchPath(queue.store.getState())) openBaseScreen(queue.store.getState(), navigation);
  return queue.store.subscribe((state, previousState) => {
    if (state.batchJobs.length > previousState.batchJobs.length) openBaseScreen(state, navigation);
  });
}

function subscribeToLockedFiles(app: App, navigation: Navigation): Unsubscribe {
  const { input, premium, queue, usage } = app;

  /** After a purchase, this waits until the Paywall has closed itself. */
  function checkUnlockedFiles(): void {
    const { lockedFiles, checkDeferredFiles } = input.getState();
    if (lockedFiles.length === 0 || !selectIsPremium(premium.getState())) return;
    const currentPath = listOpenPaths(navigation).at(-1) ?? "";
    if (IDLE_PATH_PATTERN.test(currentPath)) checkDeferredFiles("lockedFiles");
  }

  const subscriptions = [
    premium.subscribe(checkUnlockedFiles),
    navigation.addListener("state", checkUnlockedFiles),
    input.subscribe(({ lockedFiles }, previousState) => {
      if (lockedFiles.length <= previousState.lockedFiles.length) return;
      openBaseScreen(queue.store.getState(), navigation);
      router.push(usage.getState().remainingFreeChecks === 0 ? "/paywall" : "/choose-file");
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function subscribeToClosedRoutes({ queue }: App, navigation: Navigation): Unsubscribe {
  let previousPaths: (string | null)[] = listOpenPaths(navigation);

  return navigation.addListener("state", () => {
    const paths: (string | null)[] = listOpenPaths(navigation);
    const closedPaths = previousPaths.filter((path) => !paths.includes(path));
    previousPaths = paths;
    const state = queue.store.getState();

    // A pending job reopens its result when it ends.
    if (closedPaths.includes(getResultPath(state)) && !isJobPending(state.singleJob)) {
      queue.removeSingleJob();
    }
    if (closedPaths.includes(getBatchPath(state))) {
      const count = queue.stopBatch();
      queue.removeBatch();
      if (count > 0) showToast("info", i18n.t("batch.closedEarly", { count }));
    }
  });
}
