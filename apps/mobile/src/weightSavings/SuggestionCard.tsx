import { formatWeight, getGearTitle } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { PillButton } from "@/components/controls/Chip";
import { CategoryTile } from "@/components/IconTile";
import { Column, Row } from "@/components/layout/Flex";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { getGearSubtitle } from "@/gear/gearText";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { spacing } from "@/theme/tokens";
import { isConfirmed, type Suggestion } from "./findLighterAlternatives";
import { formatSpecComparison, formatSuggestionCost } from "./suggestionText";

interface SuggestionCardProps {
  suggestion: Suggestion;
  onSwap(suggestion: Suggestion): void;
}

export function SuggestionCard({ suggestion, onSwap }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { record } = suggestion.alternative;
  const name = getGearTitle(record);
  const currentName = getGearTitle(suggestion.line.gearItem);
  return (
    <Card style={styles.card}>
      <SuggestionHeading suggestion={suggestion} />
      <Row>
        <SuggestionDetails suggestion={suggestion} />
        {suggestion.source === "catalog" ? (
          <PillButton
            label={t("weightSavings.view")}
            aria-label={t("weightSavings.viewLabel", { name })}
            onPress={() => router.push(`/products/${record.id}`)}
          />
        ) : (
          <PillButton
            label={t("weightSavings.swap")}
            aria-label={t("weightSavings.swapLabel", { current: currentName, alternative: name })}
            onPress={() => onSwap(suggestion)}
          />
        )}
      </Row>
    </Card>
  );
}

function SuggestionHeading({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const isCompact = useIsCompact();
  const { gearItem, qty } = suggestion.line;
  const { record } = suggestion.alternative;
  const weight = formatWeight(record.weightGrams, unitSystem);
  const savedWeight = formatWeight(suggestion.savedGrams, unitSystem);

  const saving = (
    <Text
      variant="barTitle"
      color={isConfirmed(suggestion) ? "accent" : "textSecondary"}
      aria-label={t("weightSavings.savingLabel", { weight: savedWeight })}
      isTabular
    >
      {t("weightSavings.saving", { weight: savedWeight })}
    </Text>
  );

  return (
    <Row gap="md">
      <CategoryTile category={gearItem.category} />
      <Column gap="xxs" isFlexible>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {t("weightSavings.insteadOf", { name: getGearTitle(gearItem) })}
        </Text>
        <Text variant="row">{getGearTitle(record)}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(
            qty > 1 ? t("weightSavings.quantity", { qty, weight }) : weight,
            "notes" in record ? getGearSubtitle(record) : record.brand,
          )}
        </Text>
        {isCompact && saving}
      </Column>
      {!isCompact && saving}
    </Row>
  );
}

function SuggestionDetails({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const specComparison = formatSpecComparison(suggestion, unitSystem);
  const caption =
    suggestion.source === "closet"
      ? t("weightSavings.owned")
      : formatSuggestionCost(suggestion, unitSystem);
  return (
    <Column gap="xs" isFlexible style={styles.details}>
      {(specComparison !== null || !isConfirmed(suggestion)) && (
        <Row gap="xs" isWrapping>
          {specComparison !== null && <Tag label={specComparison} />}
          {suggestion.unknownCriteria.map((criterion) => (
            <Tag
              key={criterion}
              color="warning"
              label={t(`weightSavings.checks.${criterion}`, { qty: suggestion.line.qty })}
            />
          ))}
        </Row>
      )}
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Column>
  );
}

// The button's touch target is taller than its outline, and supplies part of the card's spacing.
const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.sm, paddingBottom: spacing.sm },
  details: { paddingVertical: spacing.sm },
});
