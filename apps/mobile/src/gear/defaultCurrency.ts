import { getLocales } from "expo-localization";

/** Returns the currency of the device's region. */
export function getDefaultCurrency(): string {
  return getLocales()[0].currencyCode ?? "USD";
}
