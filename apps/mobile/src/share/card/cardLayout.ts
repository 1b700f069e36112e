import { createContext, use } from "react";

/** The card's layout grid. Every length in its components is in these units. */
export const CARD_GRID = { width: 360, height: 640 };

/** Points per grid unit. The card is laid out at its final size, since a transform would blur it. */
export const CardScaleContext = createContext(1);

export function useCardScale(): number {
  return use(CardScaleContext);
}
