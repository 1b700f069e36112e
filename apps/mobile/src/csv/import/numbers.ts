import type { Question } from "./reasons";
import type { ColumnField, DecimalMark, Layout } from "./types";

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  ".": /^[-+−]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?(e[-+]?\d\d?)?$/i,
  ",": /^[-+−]?(?=,?\d)(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d*)?(e[-+]?\d\d?)?$/i,
};
const GROUP_SEPARATOR_PATTERNS: Record<DecimalMark, RegExp> = { ".": /[,\s'’]/g, ",": /[.\s'’]/g };
const EMBEDDED_NUMBER_PATTERN = /[.,]?\d+(?:[.,\s'’]\d+)*/g;
const NUMERIC_FIELDS: readonly (ColumnField | null)[] = ["weight", "lineWeight", "qty", "price"];

function parseWithMark(text: string, mark: DecimalMark): number | null {
  if (!NUMBER_PATTERNS[mark].test(text)) return null;
  return Number(
    text.replace(GROUP_SEPARATOR_PATTERNS[mark], "").replace(",", ".").replace("−", "-"),
  );
}

/** Parses a number with either decimal mark. `fileMark` decides where both readings are valid. */
export function parseDecimal(text: string, fileMark: DecimalMark): number | null {
  return parseWithMark(text, fileMark) ?? parseWithMark(text, fileMark === "." ? "," : ".");
}

/** Returns the decimal mark that the unambiguous numbers of `layout` agree on, or the question. */
export function detectDecimalMark(layout: Layout, delimiter: string): DecimalMark | Question {
  const columns = layout.columns.filter((column) => NUMERIC_FIELDS.includes(column.field));
  const marks = new Set<DecimalMark>();
  let question: Question | null = null;

  for (const { rowNumber, cells } of layout.dataRows) {
    const numericText = columns.map((column) => cells[column.index]).join("|");
    for (const text of numericText.match(EMBEDDED_NUMBER_PATTERN) ?? []) {
      if (!text.includes(".") && !text.includes(",")) continue;
      const allowsPoint = NUMBER_PATTERNS["."].test(text);
      const allowsComma = NUMBER_PATTERNS[","].test(text);
      if (allowsPoint !== allowsComma) marks.add(allowsPoint ? "." : ",");
      else if (allowsPoint) question ??= { code: "ambiguousDecimalMark", rowNumber, text };
    }
  }

  if (marks.size === 1) return marks.has(",") ? "," : ".";
  if (marks.size === 0 && delimiter === ",") return ".";
  return question ?? ".";
}
