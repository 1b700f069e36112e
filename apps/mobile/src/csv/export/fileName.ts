import { truncateText } from "@/lib/truncateText";

/** At up to three UTF-8 bytes a unit, this stays under the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 80;
const DEFAULT_STEM = "Tareline";

/** Characters that a file system or a file URI reserves, and invisible ones. */
const UNSAFE_CHARACTERS_PATTERN = /[\s<>:"/\\|?*%#[\]{}^`\p{Cc}\p{Cf}]+/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a file name for `title` that is valid on phones and on the computers it is shared to. */
export function buildCsvFileName(title: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS_PATTERN, " ");
  const stem = truncateText(safeTitle, MAX_STEM_LENGTH).replace(/^[. ]+|[. ]+$/g, "");
  if (WINDOWS_DEVICE_PATTERN.test(stem)) return `${DEFAULT_STEM} ${stem}.csv`;
  return `${stem || DEFAULT_STEM}.csv`;
}
