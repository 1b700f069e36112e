import { i18n } from "@/i18n";

/** An operator can add product types; one without a string is labelled from its identifier. */
export function getProductTypeLabel(productType: string): string {
  const words = productType.replaceAll("_", " ");
  return i18n.t(`catalog.productTypes.${productType}`, {
    defaultValue: words.charAt(0).toUpperCase() + words.slice(1),
  });
}
