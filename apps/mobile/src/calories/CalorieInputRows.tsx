import { formatMeasurement } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack, Trip } from "@/api/schema.generated";
import { MenuRow } from "@/components/lists/MenuRow";
import { joinDetails } from "@/lib/joinDetails";
import { selectPackProfile } from "@/profiles/profileSelectors";
import { describeProfile } from "@/profiles/profileText";
import { useProfileMenu } from "@/profiles/useProfileMenu";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { formatTripDuration } from "@/trips/tripDates";

export function ProfileInputRow({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const profile = useAppSelector((state) => selectPackProfile(state, pack));
  const openProfileMenu = useProfileMenu(pack);
  return (
    <MenuRow
      icon="hiking"
      title={profile?.name ?? t("calories.inputs.chooseProfile")}
      titleColor={profile ? "text" : "accent"}
      subtitle={profile ? describeProfile(profile, unitSystem) : t("calories.inputs.profileHint")}
      accessibilityHint={t("calories.inputs.chooseProfile")}
      hasChevron
      onPress={openProfileMenu}
    />
  );
}

export function TripInputRow({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { distanceKm, elevationGainM } = trip;
  const hasDistance = distanceKm !== null;

  function describeTrip(): string {
    if (!hasDistance) return t("calories.inputs.distanceHint");
    return joinDetails(
      formatTripDuration(trip),
      formatMeasurement("distance", distanceKm, unitSystem),
      elevationGainM !== null &&
        t("calories.inputs.gain", {
          gain: formatMeasurement("elevation", elevationGainM, unitSystem),
        }),
    );
  }

  return (
    <MenuRow
      icon="map-marker-distance"
      title={hasDistance ? trip.name : t("calories.inputs.addDistance")}
      titleColor={hasDistance ? "text" : "accent"}
      subtitle={describeTrip()}
      accessibilityHint={t("trips.editTrip")}
      hasChevron
      onPress={() => router.push(`/trips/${trip.id}/edit`)}
    />
  );
}
