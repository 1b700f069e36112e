import { i18n } from "@/i18n";
import { hasErrorCode } from "./apiClient";

/** Returns the text that tells the user why an operation failed. */
export function getErrorMessage(error: unknown): string {
  if (hasErrorCode(error, "unreachable")) return i18n.t("common.errors.unreachable");
  if (hasErrorCode(error, "rate_limited")) return i18n.t("common.errors.rateLimited");
  if (hasErrorCode(error, "invalid_code")) return i18n.t("common.errors.invalidCode");
  return i18n.t("common.errors.unexpected");
}
