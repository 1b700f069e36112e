import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { formatMeasurement } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { fetchTrailSuggestions } from "@/api/trailsApi";
import { Touchable } from "@/components/controls/Touchable";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { useAccount } from "@/sync/AccountProvider";
import { colors, getTint, radii, sizes, spacing } from "@/theme/tokens";

interface TrailSuggestionsProps {
  searchText: string;
  onSelect(name: string): void;
}

const MAX_SUGGESTION_WIDTH = 260;

/** One horizontal row, because a list below the field would be hidden behind the keyboard. */
export function TrailSuggestions({ searchText, onSelect }: TrailSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { data: trails, isError } = useQuery({
    queryKey: ["trailSuggestions", searchText],
    queryFn: () => fetchTrailSuggestions(api, searchText),
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
  });

  if (isError) return <StatusRow message={t("trails.suggestions.unavailable")} />;
  if (!trails) return <StatusRow message={t("trails.suggestions.loading")} />;
  if (trails.length === 0) return <StatusRow message={t("trails.suggestions.noMatches")} />;

  return (
    <ScrollView
      // A new best match scrolls the row back to its start.
      key={trails[0]?.name}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {trails.map(({ name, region, country, distanceKm }) => (
        <Touchable key={name} onPress={() => onSelect(name)} style={styles.suggestion}>
          <Text variant="label" color="accent" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="smallLabel" color="textSecondary" numberOfLines={1}>
            {joinDetails(
              distanceKm !== null && formatMeasurement("distance", distanceKm, unitSystem),
              region ?? country,
            )}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** As tall as the suggestions, so that the fields below do not move while the user types. */
function StatusRow({ message }: { message: string }): ReactNode {
  return (
    <Row style={styles.status}>
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  suggestion: {
    minHeight: sizes.touchTarget,
    maxWidth: MAX_SUGGESTION_WIDTH,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: getTint(colors.accent),
  },
  status: { minHeight: sizes.touchTarget },
});
