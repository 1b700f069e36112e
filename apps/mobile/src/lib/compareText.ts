/** Orders strings by code unit. On Hermes, `localeCompare` calls into the platform and is slow. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
