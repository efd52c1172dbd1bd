import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "expo-router/testing-library";

import { fakeDeviceState, listThumbnails } from "../../../test/app/fakeDeviceState";
import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO } from "../../../test/app/inputs";
import { failOperations, pauseOperations } from "../../../test/app/operations";
import {
  checkFiles,
  getPathname,
  performAction,
  pressControl,
  renderApp,
} from "../../../test/app/renderApp";
import { buildCheck } from "../../../test/builders/buildCheck";
import { PAGE_SIZE } from "../history/useCheckPages";

/** `day` is in March 2027, in local time. The tests start on the 10th. */
function buildDatedCheck(fileName, [day, hour, minute], verdict = "ai_generated") {
  return buildCheck({
    fileName,
    verdict,
    createdAt: new Date(2027, 2, day, hour, minute).toISOString(),
  });
}

const CHECKS = [
  buildDatedCheck("morning.jpg", [10, 9, 0]),
  buildDatedCheck("midnight.jpg", [10, 0, 0], "suspicious"),
  buildDatedCheck("evening.jpg", [9, 23, 59]),
  buildDatedCheck("old.jpg", [2, 12, 0], "suspicious"),
];

function openHistory(checks = CHECKS, plan = undefined) {
  return renderApp({ checks, plan, url: "/history" });
}

function enterSearchQuery(searchQuery) {
  return performAction(() => fireEvent.changeText(screen.getByRole("searchbox"), searchQuery));
}

async function selectChecks(...fileNames) {
  await pressControl("Select");
  for (const fileName of fileNames) await pressControl(new RegExp(`^${fileName},`), "checkbox");
}

function listTexts(pattern = /\.jpg$/) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

function deleteByAccessibilityAction(fileName) {
  const row = screen.getByText(fileName);
  return performAction(() =>
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } }),
  );
}

test("groups the checks by local day, newest first", async () => {
  await openHistory();

  expect(listTexts(/\.jpg$|day$|2027$/)).toEqual([
    "Today",
    "morning.jpg",
    "midnight.jpg",
    "Yesterday",
    "evening.jpg",
    "2 Mar 2027",
    "old.jpg",
  ]);
});

test("loads the next page at the end of the list", async () => {
  const getList = () => screen.UNSAFE_getByType(FlashList);
  const countLoadedChecks = () =>
    getList().props.data.filter(({ type }) => type === "check").length;
  await openHistory(Array.from({ length: PAGE_SIZE + 5 }, () => buildCheck()));
  expect(countLoadedChecks()).toBe(PAGE_SIZE);

  await performAction(() => fireEvent(getList(), "endReached"));

  expect(countLoadedChecks()).toBe(PAGE_SIZE + 5);
});

test("filters by verdict", async () => {
  await openHistory();

  await pressControl("Suspicious, 2", "checkbox");

  expect(listTexts()).toEqual(["midnight.jpg", "old.jpg"]);
});

describe("a filter without a match", () => {
  beforeEach(async () => {
    await openHistory();
    await pressControl("Likely AI, 0", "checkbox");
  });

  test("names its verdict", () => {
    expect(screen.getByText("No “Likely AI” results yet")).toBeOnTheScreen();
  });

  test("is removed by Show all", async () => {
    await pressControl("Show all");

    expect(listTexts()).toHaveLength(CHECKS.length);
  });
});

test.each([
  ["Cancel", CHECKS.length],
  ["Delete everything", 0],
])("answering Clear all with %s leaves %i checks", async (answer, expectedCount) => {
  await openHistory();

  await pressControl("Clear all");
  await pressControl(answer);

  expect(listTexts()).toHaveLength(expectedCount);
});

test("a screen reader's delete action removes the check from Home too", async () => {
  await openHistory();

  await deleteByAccessibilityAction("morning.jpg");
  await pressControl("Home", "tab");

  expect(listTexts()).toEqual(["midnight.jpg", "evening.jpg", "old.jpg"]);
});

test("a failed deletion is reported and keeps the row", async () => {
  await openHistory();
  failOperations(/^DELETE/);

  await deleteByAccessibilityAction("morning.jpg");

  expect(screen.getByText("Couldn’t delete. Try again.")).toBeOnTheScreen();
  expect(listTexts()).toContain("morning.jpg");
});

describe("a load failure", () => {
  beforeEach(async () => {
    const endFailure = failOperations(/^SELECT checks\.id/);
    await openHistory();
    endFailure();
  });

  test("is reported", () => {
    expect(screen.getByText("History couldn’t be opened")).toBeOnTheScreen();
  });

  test("ends with Try again, which shows the checks and their controls", async () => {
    await pressControl("Try again");

    expect(listTexts()).toHaveLength(CHECKS.length);
    expect(screen.getByRole("button", { name: "Clear all" })).toBeOnTheScreen();
  });
});

test("turning thumbnails off deletes them", async () => {
  await renderApp();
  await checkFiles(CAMERA_PHOTO);
  expect(listThumbnails()).toHaveLength(1);

  await pressControl("Settings", "tab");
  await pressControl("Keep thumbnails in history", "switch");

  expect(listThumbnails()).toEqual([]);
});

test("with thumbnails off, a new check is saved without one", async () => {
  await renderApp();
  await checkFiles(CAMERA_PHOTO);
  await pressControl("Settings", "tab");
  await pressControl("Keep thumbnails in history", "switch");

  await pressControl("Home", "tab");
  await checkFiles(STRIPPED_PHOTO);

  expect(listThumbnails()).toEqual([]);
  expect(listTexts()).toEqual([STRIPPED_PHOTO.name, CAMERA_PHOTO.name]);
});

test("a row leads with its top finding, and keeps the time, the name and the note", async () => {
  await openHistory([{ ...CHECKS[0], note: "Seller 4471" }]);

  expect(screen.getByRole("button", { name: /^morning.jpg,/ })).toHaveTextContent(
    /Made with Midjourney.*9:00.*morning\.jpg.*“Seller 4471”/,
  );
});

test("See all on Home removes an earlier filter and search", async () => {
  await openHistory();
  await pressControl("Suspicious, 2", "checkbox");
  await enterSearchQuery("old");
  await pressControl("Home", "tab");

  await pressControl("See all");

  expect(listTexts()).toHaveLength(CHECKS.length);
});

test("Delete everything keeps the filter until the checks are deleted", async () => {
  const app = await openHistory();
  await pressControl("Suspicious, 2", "checkbox");
  const resumeDeletion = pauseOperations(/^DELETE/);
  await pressControl("Clear all");

  await pressControl("Delete everything");
  expect(app.history.getState().filter).toEqual({ verdict: "suspicious" });

  await performAction(resumeDeletion);
  expect(screen.getByText(/^No checks yet/)).toBeOnTheScreen();
});

describe("a search", () => {
  test("lists only the matching checks", async () => {
    await openHistory();

    await enterSearchQuery("NING");

    expect(listTexts()).toEqual(["morning.jpg", "evening.jpg"]);
  });

  test("narrows the counts", async () => {
    await openHistory();

    await enterSearchQuery("old");

    expect(screen.getByRole("checkbox", { name: "Suspicious, 1" })).toBeOnTheScreen();
  });

  test("without a match says so", async () => {
    await openHistory();

    await enterSearchQuery("zebra");

    expect(screen.getByText("No results for “zebra”")).toBeOnTheScreen();
  });
});

describe("a selection", () => {
  test("is deleted after a confirmation", async () => {
    await openHistory();
    await selectChecks("morning.jpg", "old.jpg");

    await pressControl("Delete");
    await pressControl("Delete 2 results");

    expect(listTexts()).toEqual(["midnight.jpg", "evening.jpg"]);
  });

  test("of all checks includes the pages that are not loaded", async () => {
    await openHistory(Array.from({ length: PAGE_SIZE + 5 }, () => buildCheck()));
    await selectChecks();

    await pressControl("Select all");

    expect(screen.getByText(`${PAGE_SIZE + 5} selected`)).toBeOnTheScreen();
  });

  test("is emptied by a change of the filter", async () => {
    await openHistory();
    await selectChecks("morning.jpg");

    await pressControl("Suspicious, 2", "checkbox");

    expect(screen.getByText("0 selected")).toBeOnTheScreen();
  });

  test("is exported as CSV", async () => {
    await openHistory(CHECKS, "yearly");
    await selectChecks("morning.jpg", "old.jpg");

    await pressControl("Export CSV");

    expect(fakeDeviceState.sharedItems[0].content.match(/\w+\.jpg/g)).toEqual([
      "morning.jpg",
      "old.jpg",
    ]);
  });

  test("opens the Paywall instead of an export without Premium", async () => {
    await openHistory();
    await selectChecks("morning.jpg");

    await pressControl("Export CSV");

    expect(getPathname()).toBe("/paywall");
  });

  test("reports a failed export", async () => {
    await openHistory(CHECKS, "yearly");
    await selectChecks("morning.jpg");
    failOperations(/shareFile/);

    await pressControl("Export CSV");

    expect(screen.getByText("Couldn’t export. Try again.")).toBeOnTheScreen();
  });
});

describe("deleting a swiped row", () => {
  async function deleteSecondCheck() {
    await renderApp({ plan: "yearly" });
    await checkFiles(CAMERA_PHOTO, GENERATED_IMAGE, STRIPPED_PHOTO);
    await pressControl("History", "tab");
    fireEvent(screen.getByText(GENERATED_IMAGE.name), "swipeableOpenStartDrag");
    await pressControl("Delete");
  }

  test("removes only that check from History", async () => {
    await deleteSecondCheck();

    expect(screen.getAllByText(/\.(jpg|png)$/)).toHaveLength(2);
    expect(screen.queryByText(GENERATED_IMAGE.name)).toBeNull();
  });

  test("deletes only that check's thumbnail", async () => {
    await deleteSecondCheck();

    const checks = await selectStoredRows("SELECT id, thumbnailPath FROM checks");
    expect(listThumbnails()).toEqual(checks.map((check) => check.thumbnailPath));
  });

  test("deletes only that check's evidence", async () => {
    await deleteSecondCheck();

    const checks = await selectStoredRows("SELECT id FROM checks ORDER BY rowid");
    expect(await selectStoredRows("SELECT checkId FROM evidence")).toEqual([
      { checkId: checks[1].id },
    ]);
  });
});
