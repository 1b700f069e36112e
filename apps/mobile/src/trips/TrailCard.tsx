import { formatMeasurement, type Measurement, type TrailField } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/api/schema.generated";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/controls/Touchable";
import { FigureTile } from "@/components/FigureTile";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { DailyDistanceNotice } from "@/trails/DailyDistanceNotice";
import { TrailLookupControl } from "@/trails/TrailLookupControl";
import { formatTemperatureRange } from "./tripText";

export function TrailCard({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);

  function formatValue(measurement: Measurement, metricValue: number | null): string | null {
    return metricValue === null ? null : formatMeasurement(measurement, metricValue, unitSystem);
  }

  function isAutoFilled(fields: TrailField[]): boolean {
    return fields.some((field) => trip.autoFilled.includes(field));
  }

  function renderTile(label: string, value: string | null, fields: TrailField[]): ReactNode {
    return (
      <FigureTile
        label={label}
        value={value ?? t("trips.notSet")}
        valueColor={value === null ? "textMuted" : "text"}
        tag={isAutoFilled(fields) ? t("trips.autoFilled") : undefined}
      />
    );
  }

  const distance = formatValue("distance", trip.distanceKm);
  const gain = formatValue("elevation", trip.elevationGainM);
  const terrain = trip.terrain && t(`trips.terrains.${trip.terrain}`);
  const temperatures = formatTemperatureRange(trip, unitSystem);

  return (
    <Card hasContours>
      <Column gap="xs">
        <Text variant="eyebrow" color="accent">
          {t("trips.trail")}
        </Text>
        <Text variant="heading" color={trip.trailName ? "text" : "textMuted"}>
          {trip.trailName || t("trips.noTrailName")}
        </Text>
      </Column>
      <Touchable
        accessibilityHint={t("trips.editTrip")}
        onPress={() => router.push(`/trips/${trip.id}/edit`)}
      >
        <Column gap="sm">
          <Row isWrapping>
            {renderTile(t("trips.fields.distanceKm"), distance, ["distanceKm"])}
            {renderTile(t("trips.tiles.gain"), gain, ["elevationGainM"])}
          </Row>
          <Row isWrapping>
            {renderTile(t("trips.fields.terrain"), terrain, ["terrain"])}
            {renderTile(t("trips.tiles.temperature"), temperatures, ["tempMinC", "tempMaxC"])}
            {renderTile(t("trips.fields.pace"), t(`trips.paces.${trip.pace}`), [])}
          </Row>
        </Column>
      </Touchable>
      {isAutoFilled(["tempMinC", "tempMaxC"]) && (
        <Text variant="caption" color="textMuted">
          {t("trails.temperatureCaption")}
        </Text>
      )}
      <DailyDistanceNotice trip={trip} />
      <TrailLookupControl trip={trip} />
    </Card>
  );
}
