import { expect } from "@playwright/test";

import { buildCheck } from "../../test/builders/buildCheck";

export const NOTE_TEXT = "Posted as “this morning” in the town group";

const LONG_PRESS_DURATION_MS = 700;

/** Saves the checks `file-0.jpg`, `file-1.jpg` and so on, the newest first. */
export function seedHistory(app, checkCount) {
  const checks = Array.from({ length: checkCount }, (_, index) =>
    buildCheck({
      fileName: `file-${index}.jpg`,
      createdAt: new Date(Date.UTC(2027, 0, 5, 12, 0, -index)).toISOString(),
    }),
  );
  return app.runInApp(async ({ history, repository, settings }, savedChecks) => {
    for (const check of savedChecks) await repository.saveCheck(check, { isFreeCheck: false });
    await history.getState().repairHistory(settings.getState());
  }, checks);
}

/** Matches a filter tile by its verdict, or a row in selection mode by its file name. */
export function findCheckbox(app, name) {
  return app.page.getByRole("checkbox", { name: new RegExp(`^${name},`) });
}

/** Holds the pointer on a row until it is selected, and returns the pointer's position. */
export async function startLongPress(app, fileName) {
  const box = await app.findCheckRow(fileName).boundingBox();
  const position = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await app.page.mouse.move(position.x, position.y);
  await app.page.mouse.down();
  await app.page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await expect(findCheckbox(app, fileName)).toBeChecked();
  return position;
}
