import { foldText } from "@tareline/core";
import { classifyProduct } from "@/gear/classifyProduct";
import { getFallbackCategory, parseCategoryLabel } from "./categoryLabels";
import type { CategoryMapping, ImportOptions, ImportPreview, PreviewRow } from "./types";

/** Gives each item the category of its label, else of its text, and lists the file's labels. */
export function assignCategories(
  rows: readonly PreviewRow[],
  overrides: ImportOptions["categoryOverrides"],
): Pick<ImportPreview, "rows" | "categoryMappings"> {
  const mappings = new Map<string, CategoryMapping>();

  function ensureMapping(label: string): CategoryMapping {
    const key = foldText(label);
    let mapping = mappings.get(key);
    if (!mapping) {
      const override = overrides?.get(key);
      const category = override === undefined ? parseCategoryLabel(label) : override;
      mapping = { key, label, category, rowCount: 0 };
      mappings.set(key, mapping);
    }
    return mapping;
  }

  const categorizedRows = rows.map((row) => {
    if (row.status === "skipped") return row;
    const mapping = ensureMapping(row.categoryLabel);
    mapping.rowCount += 1;
    const category =
      mapping.category ??
      classifyProduct(row.title, row.item.notes)?.category ??
      getFallbackCategory(mapping.label);
    return { ...row, item: { ...row.item, category } };
  });
  return { rows: categorizedRows, categoryMappings: [...mappings.values()] };
}
