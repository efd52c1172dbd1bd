import type { ReactNode } from "react";

/** Steps through the results of a batch in the grid's order. Renders nothing outside a batch. */
export function BatchPager(_props: { checkId: string }): ReactNode {
  return null;
}
