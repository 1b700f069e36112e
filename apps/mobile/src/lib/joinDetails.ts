/** Joins the parts of a caption with a middle dot, omitting those that are absent. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
