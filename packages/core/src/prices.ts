/** `priceCents` holds hundredths of the major unit, in every currency. */
export const CENTS_PER_UNIT = 100;
