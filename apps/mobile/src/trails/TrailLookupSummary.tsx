import { TRAIL_FIELDS } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/layout/Flex";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { joinDetails } from "@/lib/joinDetails";
import { colors } from "@/theme/tokens";
import type { TrailLookupResult } from "./trailLookup";

/** Names the trail that matched, and explains each field that the lookup did not fill. */
export function TrailLookupSummary({
  trail,
  filledFields,
  hasTemperatureConflict,
  isGainScaled,
}: TrailLookupResult): ReactNode {
  const { t } = useTranslation();
  const title = t("trails.result.title", { name: trail.name });
  useAnnouncement(title);

  const unknownFields = TRAIL_FIELDS.filter((field) => trail[field] === null)
    .map((field) => t(`trips.fields.${field}`).toLowerCase())
    .join(", ");
  const explanation = [
    filledFields.length === 0 && t("trails.result.nothingFilled"),
    unknownFields && t("trails.result.unknownFields", { fields: unknownFields }),
    isGainScaled && t("trails.result.scaledGain"),
    hasTemperatureConflict && t("trails.result.temperatureConflict"),
  ]
    .filter(Boolean)
    .join(" ");

  return (
    <>
      <Row accessible gap="md" style={styles.match}>
        <IconTile icon="map-marker-check-outline" color={colors.accent} />
        <Column gap="xxs" isFlexible>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(trail.region, trail.country)}
          </Text>
          {explanation ? (
            <Text variant="caption" color="textSecondary">
              {explanation}
            </Text>
          ) : null}
        </Column>
      </Row>
      {trail.isRoughEstimate && <Notice message={t("trails.result.roughEstimate")} />}
    </>
  );
}

const styles = StyleSheet.create({ match: { alignItems: "flex-start" } });
