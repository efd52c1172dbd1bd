import { groupByDay } from "../groupByDay";
import { toggleRange } from "../useDragSelection";

/** Indexes 0 and 3 are day headings. */
const ITEMS = groupByDay([
  { id: "a", createdAt: "2027-01-09T12:01:00Z" },
  { id: "b", createdAt: "2027-01-09T12:00:00Z" },
  { id: "c", createdAt: "2027-01-02T12:00:00Z" },
]);

test("a drag upwards selects each check from the anchor to the pointer", () => {
  const drag = { initialIds: new Set(), anchorIndex: 4, pointerIndex: 2 };

  expect(toggleRange(ITEMS, drag)).toEqual(new Set(["b", "c"]));
});

test("a drag onto a day heading does not select the check below it", () => {
  const drag = { initialIds: new Set(), anchorIndex: 2, pointerIndex: 3 };

  expect(toggleRange(ITEMS, drag)).toEqual(new Set(["b"]));
});

test("a drag from a selected check deselects the range", () => {
  const drag = { initialIds: new Set(["a", "b", "c"]), anchorIndex: 1, pointerIndex: 2 };

  expect(toggleRange(ITEMS, drag)).toEqual(new Set(["c"]));
});
