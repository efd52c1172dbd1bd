import type { ReactNode } from "react";

import { AppText } from "./AppText";

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="foregroundMuted" className="pb-2 uppercase">
      {title}
    </AppText>
  );
}
