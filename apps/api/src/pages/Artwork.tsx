import { CONTOURS, GRADIENT_COLORS, MARK, PALETTE } from "@tareline/core";
import type { ReactElement } from "react";
import { WORDMARK } from "./wordmark";

export function Mark(): ReactElement {
  return (
    <svg
      className="mark"
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${MARK.size} ${MARK.size}`}
      aria-hidden="true"
    >
      <linearGradient id="mark-gradient" x2="1" y2="1">
        {GRADIENT_COLORS.map((color, index) => (
          <stop key={color} offset={index / (GRADIENT_COLORS.length - 1)} stopColor={color} />
        ))}
      </linearGradient>
      <rect width="100%" height="100%" rx={MARK.cornerRadius} fill="url(#mark-gradient)" />
      <path d={MARK.peakPath} fill={PALETTE.onAccent} />
      <path
        d={MARK.beamPath}
        stroke={PALETTE.onAccent}
        strokeWidth={MARK.beamWidth}
        strokeLinecap="round"
      />
    </svg>
  );
}

export function Wordmark(): ReactElement {
  return (
    <svg
      className="wordmark"
      viewBox={`0 0 ${WORDMARK.width} ${WORDMARK.height}`}
      role="img"
      aria-label="Tareline"
    >
      <path d={WORDMARK.path} />
    </svg>
  );
}

export function Backdrop(): ReactElement {
  return (
    <div className="backdrop">
      <svg viewBox={`0 0 ${CONTOURS.width} ${CONTOURS.height}`} aria-hidden="true">
        {CONTOURS.lines.map(({ path, opacity }) => (
          <path key={path} d={path} opacity={opacity} />
        ))}
      </svg>
    </div>
  );
}
