/** Replacements for lowercase letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
};

/** Returns `text` in lowercase and without accents, for comparison: "Fjällräven" is "fjallraven". */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[ßæœøłđðþı]/g, (character) => LETTER_REPLACEMENTS[character] ?? "");
}
