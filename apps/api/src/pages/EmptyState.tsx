import { MARK } from "@tareline/core";
import type { ReactElement, ReactNode } from "react";

export function EmptyState({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="empty-state">
      <svg viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden="true">
        <path d={MARK.peakPath} />
        <path d={MARK.beamPath} />
      </svg>
      {children}
    </div>
  );
}
