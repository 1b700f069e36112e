import { i18n } from "@/i18n";
import { truncateText } from "@/lib/truncateText";
import type { Reason } from "./reasons";

const MAX_QUOTED_LENGTH = 40;
/** For a union of keys, i18next's types require the placeholders of every message. */
const DEFAULT_VALUES = { text: "", header: "", rowNumber: 0, lineNumber: 0, limit: 0 };

/** Returns the user-facing text of a refusal, question, skip reason or adjustment. */
export function describeReason(reason: Reason): string {
  const values = { ...DEFAULT_VALUES, ...reason };
  const text = truncateText(values.text, MAX_QUOTED_LENGTH);
  return i18n.t(`csv.reasons.${reason.code}`, { ...values, text });
}
