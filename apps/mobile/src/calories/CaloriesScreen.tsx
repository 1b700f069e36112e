import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { useIsPro } from "@/billing/useIsPro";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TopBar } from "@/components/layout/TopBar";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import { colors } from "@/theme/tokens";
import { DailyDistanceNotice } from "@/trails/DailyDistanceNotice";
import { AssumptionsNotice } from "./AssumptionsNotice";
import { CalorieBreakdown } from "./CalorieBreakdown";
import { ProfileInputRow, TripInputRow } from "./CalorieInputRows";
import { CalorieSummaryCard } from "./CalorieSummaryCard";
import { LockedCalories } from "./LockedCalories";
import { useCalorieEstimate } from "./useCalorieEstimate";

export function CaloriesScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  return (
    <Screen>
      <TopBar title={t("calories.title")} subtitle={pack.name} />
      {isPro ? <CalorieCalculator pack={pack} /> : <LockedCalories pack={pack} />}
    </Screen>
  );
}

function CalorieCalculator({ pack }: { pack: Pack }): ReactNode {
  const { trip, packGrams, estimate } = useCalorieEstimate(pack);
  if (!trip) return null;
  return (
    <ScrollContent>
      <DailyDistanceNotice trip={trip} />
      {estimate ? (
        <CalorieSummaryCard estimate={estimate} packGrams={packGrams} />
      ) : (
        <MissingInputsCard />
      )}
      <RowGroup>
        <ProfileInputRow pack={pack} />
        <TripInputRow trip={trip} />
      </RowGroup>
      {estimate && (
        <>
          <AssumptionsNotice trip={trip} />
          <CalorieBreakdown components={estimate.components} />
        </>
      )}
    </ScrollContent>
  );
}

function MissingInputsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card hasContours>
      <IconTile icon="fire" color={colors.warning} />
      <Text variant="heading" role="heading">
        {t("calories.incomplete.title")}
      </Text>
      <Text color="textSecondary">{t("calories.incomplete.message")}</Text>
    </Card>
  );
}
