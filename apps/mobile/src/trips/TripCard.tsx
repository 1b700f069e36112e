import {
  calculateCategoryWeights,
  calculatePackTotals,
  countTripDays,
  formatMeasurement,
  formatWeight,
} from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import type { Trip } from "@/api/schema.generated";
import { Card } from "@/components/Card";
import { StackedBar } from "@/components/charts/StackedBar";
import { SpringTouchable } from "@/components/controls/SpringTouchable";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/joinDetails";
import { selectTripPacks } from "@/packs/packSelectors";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { OverLimitTag } from "@/sync/OverLimitTag";
import { spacing } from "@/theme/tokens";
import { formatDateRange, formatTripDuration } from "./tripDates";
import { selectLightestPackLines } from "./tripSelectors";

export function TripCard({ trip, todayDate }: { trip: Trip; todayDate: string }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const packCount = useAppSelector((state) => selectTripPacks(state, trip.id).length);
  const lines = useAppSelector((state) => selectLightestPackLines(state, trip.id), shallowEqual);
  const isPast = trip.endDate < todayDate;

  function getTimingText(): string {
    if (isPast) return formatTripDuration(trip);
    if (trip.startDate === todayDate) return t("trips.startsToday");
    if (trip.startDate < todayDate) return t("trips.inProgress");
    return t("trips.startsIn", { count: countTripDays(todayDate, trip.startDate) - 1 });
  }

  const details = joinDetails(
    formatDateRange(trip, todayDate),
    t("trips.packCount", { count: packCount }),
    trip.distanceKm !== null && formatMeasurement("distance", trip.distanceKm, unitSystem),
  );

  return (
    <SpringTouchable onPress={() => router.push(`/trips/${trip.id}`)} style={styles.card}>
      <Card hasContours>
        <Column gap="xs">
          <Text variant="eyebrow" color={isPast ? "textMuted" : "accent"}>
            {getTimingText()}
          </Text>
          <Text variant="heading">{trip.name}</Text>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
          <OverLimitTag record={trip} />
        </Column>
        {lines && (
          <Column gap="sm">
            <Row isJustified isWrapping>
              <Text variant="caption" color="textMuted">
                {packCount > 1 ? t("trips.lightestBaseWeight") : t("packs.weights.baseWeight")}
              </Text>
              <Text variant="bodyStrong" isTabular>
                {formatWeight(calculatePackTotals(lines).baseGrams, unitSystem)}
              </Text>
            </Row>
            <StackedBar weights={calculateCategoryWeights(lines)} unitSystem={unitSystem} />
          </Column>
        )}
      </Card>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm, marginBottom: spacing.xs } });
