import { formatWeight, getWeightParts } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { HeroCard } from "@/components/HeroCard";
import { Column } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import type { Suggestion } from "./findLighterAlternatives";
import { summarizeSavings } from "./summarizeSavings";

interface SavingsSummaryCardProps {
  suggestions: Suggestion[];
  baseGrams: number;
}

export function SavingsSummaryCard({ suggestions, baseGrams }: SavingsSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { confirmedGrams, ownedGrams, unconfirmedGrams } = summarizeSavings(suggestions);
  const baseWeight = formatWeight(baseGrams, unitSystem);

  if (suggestions.length === 0) {
    return (
      <MessageCard
        eyebrow={t("weightSavings.noSuggestions.eyebrow", { weight: baseWeight })}
        title={t("weightSavings.noSuggestions.title")}
        message={t("weightSavings.noSuggestions.message")}
      />
    );
  }
  if (confirmedGrams === 0) {
    return (
      <MessageCard
        eyebrow={t("weightSavings.unconfirmed.eyebrow")}
        title={t("weightSavings.unconfirmed.title", { count: suggestions.length })}
        message={t("weightSavings.unconfirmed.message")}
      />
    );
  }

  const details = (
    <>
      <Text color="textMuted">
        {joinDetails(
          t("weightSavings.baseChange", {
            before: baseWeight,
            after: formatWeight(baseGrams - confirmedGrams, unitSystem),
          }),
          ownedGrams > 0 &&
            t("weightSavings.withOwnedGear", { weight: formatWeight(ownedGrams, unitSystem) }),
        )}
      </Text>
      {unconfirmedGrams > 0 && (
        <Text variant="caption" color="warning">
          {t("weightSavings.uncountedSavings", {
            weight: formatWeight(unconfirmedGrams, unitSystem),
          })}
        </Text>
      )}
    </>
  );
  return (
    <HeroCard
      label={t("weightSavings.couldSave")}
      {...getWeightParts(confirmedGrams, unitSystem)}
      details={details}
    />
  );
}

interface MessageCardProps {
  eyebrow: string;
  title: string;
  message: string;
}

function MessageCard({ eyebrow, title, message }: MessageCardProps): ReactNode {
  return (
    <Card hasContours>
      <Column gap="xs">
        <Text variant="eyebrow" color="accent">
          {eyebrow}
        </Text>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </Card>
  );
}
