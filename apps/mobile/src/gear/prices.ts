import type { GearItem } from "@/api/schema.generated";

export const CENTS_PER_UNIT = 100;

/** Formats a price such as "$260" or "€4.50". Without a currency it is a plain number. */
export function formatPrice(priceCents: number, currency: string | null): string {
  const decimalCount = priceCents % CENTS_PER_UNIT === 0 ? 0 : 2;
  return (priceCents / CENTS_PER_UNIT).toLocaleString("en-US", {
    style: currency ? "currency" : "decimal",
    currency: currency ?? undefined,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Formats the cost of `lines` as one sum per currency, such as "$549 + €80". Null if none has a price. */
export function formatCost(lines: readonly { gearItem: GearItem; qty: number }[]): string | null {
  const centsByCurrency = new Map<string | null, number>();
  for (const {
    gearItem: { priceCents, currency },
    qty,
  } of lines) {
    if (priceCents)
      centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + priceCents * qty);
  }
  return (
    [...centsByCurrency].map(([currency, cents]) => formatPrice(cents, currency)).join(" + ") ||
    null
  );
}
