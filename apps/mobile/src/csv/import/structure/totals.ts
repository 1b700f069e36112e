import { getLineGrams, parseWeightUnit } from "@tareline/core";
import { splitWords } from "@/gear/words";
import { isCategoryLabel, isCategoryWord, parseCategoryLabel } from "../categoryLabels";
import { skipRow } from "../parseRow";
import type { ItemRow, Layout, PreviewRow } from "../types";
import { TOTAL_FILLER_WORDS, TOTAL_WORDS } from "../vocabulary";

const TOTAL_PATTERN = new RegExp(`\\b(${[...TOTAL_WORDS].join("|")})\\b`, "i");
const WEIGHT_PATTERN = /\b(weight|wt)\b/i;
/** Covers the rounding of the summed cells. */
const SUM_TOLERANCE = 0.005;

export function isSum(row: ItemRow, sumGrams: number): boolean {
  return sumGrams > 0 && Math.abs(row.item.weightGrams - sumGrams) <= sumGrams * SUM_TOLERANCE;
}

/** Tests whether `text` has summary words only: "Shelter total", but not "Colgate Total". */
function isTotalLabel(text: string): boolean {
  const label = text.replace(/(\w)\s*\(.*/, "$1");
  if (!TOTAL_PATTERN.test(label) && !WEIGHT_PATTERN.test(label)) return false;
  return splitWords(label).every(
    (word) =>
      TOTAL_WORDS.has(word) ||
      TOTAL_FILLER_WORDS.has(word) ||
      isCategoryWord(word) ||
      parseWeightUnit(word),
  );
}

function hasTotalLabel({ title, categoryLabel }: PreviewRow, cells: readonly string[]): boolean {
  if (title === "") return cells.some(isTotalLabel);
  // "Base weight" is also a category of ordinary items.
  return isTotalLabel(title) || (TOTAL_PATTERN.test(categoryLabel) && isTotalLabel(categoryLabel));
}

/** Tests for a name such as "Worn" or "Big 3", which continues a summary directly under a total. */
function hasGroupName({ title }: PreviewRow): boolean {
  return isCategoryLabel(title) && parseCategoryLabel(title) === null;
}

function markPossibleTotal(row: ItemRow): ItemRow {
  return {
    ...row,
    status: "adjusted",
    adjustments: [...row.adjustments, { code: "possibleTotal" }],
  };
}

/** Skips the rows that are labelled as totals, or that mention a total and equal the sum above. */
export function skipTotalsRows(rows: PreviewRow[], layout: Layout): PreviewRow[] {
  let fileGrams = 0;
  let sectionGrams = 0;
  let followsTotal = false;

  function checkRow(row: PreviewRow, index: number): PreviewRow {
    // Apps export no totals, so a complete row is an item whatever its name.
    if (layout.format !== "generic" && row.categoryLabel !== "" && row.title !== "") return row;
    const cells = layout.dataRows[index]?.cells ?? [];
    if (hasTotalLabel(row, cells) || (followsTotal && hasGroupName(row))) {
      return skipRow(row, { code: "totalsRow" });
    }
    if (row.status === "skipped") return row;
    if (TOTAL_PATTERN.test(row.title)) {
      const isTotal = isSum(row, sectionGrams) || isSum(row, fileGrams);
      return isTotal ? skipRow(row, { code: "totalsRow" }) : markPossibleTotal(row);
    }
    const isLastOfSeveral = index > 1 && index === rows.length - 1;
    return isLastOfSeveral && isSum(row, fileGrams) ? markPossibleTotal(row) : row;
  }

  return rows.map((row, index) => {
    const checkedRow = checkRow(row, index);
    followsTotal = checkedRow.status === "skipped" && checkedRow.reason.code === "totalsRow";
    if (checkedRow.status === "skipped") {
      sectionGrams = 0;
    } else {
      sectionGrams += getLineGrams(checkedRow.item);
      fileGrams += getLineGrams(checkedRow.item);
    }
    return checkedRow;
  });
}

function hasOwnLabel({ columns, dataRows }: Layout, rowIndex: number): boolean {
  return columns.some(
    ({ field, index }) => field === "category" && dataRows[rowIndex]?.cells[index],
  );
}

/** Skips the rows of a summary block: each is named after a category of the file and equals its sum. */
export function skipCategorySums(rows: PreviewRow[], layout: Layout): PreviewRow[] {
  if (layout.format !== "generic") return rows;
  const gramsByLabel = new Map<string, number>();
  for (const row of rows) {
    const label = row.categoryLabel.toLowerCase();
    if (row.status === "skipped" || row.title.toLowerCase() === label) continue;
    gramsByLabel.set(label, (gramsByLabel.get(label) ?? 0) + getLineGrams(row.item));
  }
  return rows.map((row, index) =>
    row.status !== "skipped" &&
    !hasOwnLabel(layout, index) &&
    isSum(row, gramsByLabel.get(row.title.toLowerCase()) ?? 0)
      ? skipRow(row, { code: "totalsRow" })
      : row,
  );
}
