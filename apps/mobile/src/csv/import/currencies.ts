import { CURRENCY_SYMBOLS } from "./vocabulary";

const CURRENCY_CODES = new Set([...CURRENCY_SYMBOLS.values()].flat());

/** Returns the code that `text` names, the symbol itself if several currencies share it, or null. */
export function parseCurrency(text: string): string | null {
  const code = text.toUpperCase();
  if (CURRENCY_CODES.has(code)) return code;
  const symbol = text.toLowerCase().replace(/\.$/, "");
  const codes = CURRENCY_SYMBOLS.get(symbol) ?? [];
  return codes.length > 1 ? symbol : (codes[0] ?? null);
}

/** Returns the code for a result of `parseCurrency`: "$" is `defaultCurrency` if that is a dollar. */
export function resolveCurrency(currency: string, defaultCurrency: string): string {
  const codes = CURRENCY_SYMBOLS.get(currency) ?? [];
  return codes.includes(defaultCurrency) ? defaultCurrency : (codes[0] ?? currency);
}
