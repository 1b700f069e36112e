import { splitWords } from "@/gear/words";
import type { ComparableGear } from "./comparableGear";

/** Returns the one of `products` whose brand `text` names, with the longest start of its name. */
export function findNamedProduct(
  text: string,
  products: readonly ComparableGear[],
): ComparableGear | undefined {
  const lowercaseText = text.toLowerCase();
  const words = new Set(splitWords(text));
  let bestProduct: ComparableGear | undefined;
  let bestWordCount = 0;
  for (const product of products) {
    if (!lowercaseText.includes(product.record.brand.toLowerCase())) continue;
    const nameWords = splitWords(product.record.product);
    const missingIndex = nameWords.findIndex((word) => !words.has(word));
    const wordCount = missingIndex === -1 ? nameWords.length : missingIndex;
    if (wordCount > bestWordCount) {
      bestProduct = product;
      bestWordCount = wordCount;
    }
  }
  return bestProduct;
}
