import { formatMeasurement, type UnitSystem } from "@tareline/core";
import type { HikerProfile } from "@/api/schema.generated";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";
import { formatHeight } from "./height";

/** Returns a caption such as "30 years · 180 cm · 75 kg". */
export function describeProfile(profile: HikerProfile, unitSystem: UnitSystem): string {
  return joinDetails(
    i18n.t("profiles.ageInYears", { age: profile.age }),
    formatHeight(profile.heightCm, unitSystem),
    formatMeasurement("bodyWeight", profile.weightKg, unitSystem),
  );
}
