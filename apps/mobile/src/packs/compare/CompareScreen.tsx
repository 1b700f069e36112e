import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Trip } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { ChipBar } from "@/components/controls/ChipBar";
import { Column } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { StateMessage } from "@/components/StateMessage";
import { useSelection } from "@/lib/useSelection";
import { FirstPullGate } from "@/sync/FirstPullGate";
import { ComparisonList } from "./ComparisonList";
import { useRankedPacks } from "./useRankedPacks";

/** Compares the selected packs of `trip`, or all of them while none is selected. */
export function CompareScreen({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const allPacks = useRankedPacks(trip.id);
  const { selectedIds, toggleId, clearSelection } = useSelection();
  const selectedPacks = useMemo(
    () => allPacks.filter(({ pack }) => selectedIds.includes(pack.id)),
    [allPacks, selectedIds],
  );
  const hasSelection = selectedPacks.length > 0;

  function renderContent(): ReactNode {
    if (allPacks.length < 2) {
      return (
        <FirstPullGate>
          <StateMessage
            icon="scale-balance"
            title={t("compare.tooFewPacks.title")}
            message={t("compare.tooFewPacks.message")}
          >
            <Button
              label={t("compare.tooFewPacks.action")}
              onPress={() => router.dismissTo(`/trips/${trip.id}`)}
            />
          </StateMessage>
        </FirstPullGate>
      );
    }
    if (selectedPacks.length === 1) {
      return (
        <StateMessage
          icon="scale-balance"
          title={t("compare.tooFewSelected.title")}
          message={t("compare.tooFewSelected.message")}
        />
      );
    }
    return <ComparisonList rankedPacks={hasSelection ? selectedPacks : allPacks} />;
  }

  return (
    <Screen>
      <TopBar title={t("trips.compare")} subtitle={trip.name} />
      <Column gap="sm" isFlexible>
        {(allPacks.length > 2 || hasSelection) && (
          <ChipBar>
            <Chip
              label={t("compare.allPacks")}
              isSelected={!hasSelection}
              onPress={clearSelection}
            />
            {allPacks.map(({ pack }) => (
              <View key={pack.id} style={styles.chip}>
                <Chip
                  role="checkbox"
                  label={pack.name}
                  isSelected={selectedIds.includes(pack.id)}
                  onPress={() => toggleId(pack.id)}
                />
              </View>
            ))}
          </ChipBar>
        )}
        {renderContent()}
      </Column>
    </Screen>
  );
}

const MAX_CHIP_WIDTH = 200;

const styles = StyleSheet.create({ chip: { maxWidth: MAX_CHIP_WIDTH } });
