import { CENTS_PER_UNIT, isInRange, RANGES, roundTo } from "@tareline/core";
import { getCell, hasValue } from "../cells";
import { parseCurrency } from "../currencies";
import { parseDecimal } from "../numbers";
import type { Adjustment } from "../reasons";
import type { DecimalMark, ImportItem, RowContext, TableRow } from "../types";

/** An amount between optional currency texts. A final ",-" means no cents. */
const PRICE_PATTERN =
  /^([a-zA-Z]+\.\s*|[^\d.,+−-]*)([-+−]?[.,]?\d(?:[\d.,\s'’]*\d)?(?:[eE][-+]?\d+)?)(?:[.,][-–])?(\D*)$/;
/** The accounting format of a cell without an amount: "$ -". */
const EMPTY_PRICE_PATTERN = /^[$€£\s-]+$/;
const CURRENCY_CODE_PATTERN = /^[a-z]{3}$/i;

type Price = Pick<ImportItem, "priceCents" | "currency">;

function parsePrice(text: string, decimalMark: DecimalMark): Price | Adjustment {
  const [, prefix = "", amountText = "", suffix = ""] = PRICE_PATTERN.exec(text) ?? [];
  const amount = parseDecimal(amountText, decimalMark);
  // The suffix comes first because it is the more specific in "$20 CAD".
  const currencies = [suffix.trim(), prefix.trim()].filter(Boolean).map(parseCurrency);
  if (amount === null || currencies.includes(null)) return { code: "unreadablePrice", text };

  const priceCents = roundTo(amount * CENTS_PER_UNIT, 0);
  if (!isInRange(priceCents, RANGES.priceCents)) return { code: "priceOutOfRange", text };
  return { priceCents, currency: currencies[0] ?? null };
}

function readCurrencyCell(text: string, adjustments: Adjustment[]): string | null {
  if (!hasValue(text)) return null;
  const currency = CURRENCY_CODE_PATTERN.test(text) ? text.toUpperCase() : parseCurrency(text);
  if (currency === null) adjustments.push({ code: "unknownCurrency", text });
  return currency;
}

/** Reads the price, with the currency of the currency column, else of the cell, else of the header. */
export function readPrice(row: TableRow, context: RowContext, adjustments: Adjustment[]): Price {
  const { price: priceColumns, currency: currencyColumns } = context.columnsByField;
  const currency = readCurrencyCell(getCell(row, currencyColumns), adjustments);
  const emptyPrice = { priceCents: null, currency };
  const text = getCell(row, priceColumns);
  if (!hasValue(text) || EMPTY_PRICE_PATTERN.test(text)) return emptyPrice;

  const price = parsePrice(text, context.decimalMark);
  if ("code" in price) {
    adjustments.push(price);
    return emptyPrice;
  }
  // LighterPack writes 0 for an item without a price.
  if (price.priceCents === 0 && context.format === "lighterPack") return emptyPrice;
  return {
    priceCents: price.priceCents,
    currency: currency ?? price.currency ?? priceColumns?.[0]?.currency ?? null,
  };
}
