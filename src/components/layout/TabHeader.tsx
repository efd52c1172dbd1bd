import type { ReactNode } from "react";

import { AppText } from "../common/AppText";
import { Column } from "./Column";

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" variant="title" className="py-4">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
