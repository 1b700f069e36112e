/** Returns the value of the JSON `text`, or null if `text` is null or malformed. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "null");
  } catch {
    return null;
  }
}
