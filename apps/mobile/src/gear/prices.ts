import { weakMapMemoize } from "@reduxjs/toolkit";
import { CENTS_PER_UNIT } from "@tareline/core";
import type { GearItem } from "@/api/schema.generated";

const getPriceFormat = weakMapMemoize(
  (currency: string | null, decimalCount: number): Intl.NumberFormat =>
    new Intl.NumberFormat("en-US", {
      style: currency ? "currency" : "decimal",
      currency: currency ?? undefined,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
);

/** Formats a price such as "$260" or "€4.50". Without a currency it is a plain number. */
export function formatPrice(priceCents: number, currency: string | null): string {
  const decimalCount = priceCents % CENTS_PER_UNIT === 0 ? 0 : 2;
  return getPriceFormat(currency, decimalCount).format(priceCents / CENTS_PER_UNIT);
}

/** Formats a price for a text field or a CSV cell, such as "4.50". Null gives an empty string. */
export function formatPriceAmount(priceCents: number | null): string {
  return priceCents === null ? "" : (priceCents / CENTS_PER_UNIT).toFixed(2);
}

/** Formats the cost of `lines` as one sum per currency, such as "$549 + €80". Null if none has a price. */
export function formatCost(lines: readonly { gearItem: GearItem; qty: number }[]): string | null {
  const centsByCurrency = new Map<string | null, number>();
  for (const { gearItem, qty } of lines) {
    const { priceCents, currency } = gearItem;
    if (!priceCents) continue;
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + priceCents * qty);
  }
  if (centsByCurrency.size === 0) return null;
  return [...centsByCurrency].map(([currency, cents]) => formatPrice(cents, currency)).join(" + ");
}
