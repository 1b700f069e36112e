import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Trip } from "@/api/schema.generated";
import { useTierLimit } from "@/billing/limits";
import { Button } from "@/components/controls/Button";
import { PillButton } from "@/components/controls/Chip";
import { IconButton } from "@/components/controls/IconButton";
import { BottomBar } from "@/components/layout/BottomBar";
import { Row } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { List } from "@/components/lists/List";
import { useDialogs } from "@/components/overlays/useDialogs";
import { Text } from "@/components/Text";
import { PackCard } from "@/packs/PackCard";
import { createPack } from "@/packs/packActions";
import { selectTripPacks } from "@/packs/packSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { usePullToSync } from "@/sync/usePullToSync";
import { sizes, spacing } from "@/theme/tokens";
import { TrailCard } from "./TrailCard";
import { formatTripDates } from "./tripDates";

export function TripDetailScreen({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showNameDialog } = useDialogs();
  const { runWithinLimit } = useTierLimit("pack");
  const refreshProps = usePullToSync();
  const packs = useAppSelector((state) => selectTripPacks(state, trip.id));

  function startNewPack(): void {
    showNameDialog({
      title: t("packs.newPack"),
      initialName: t("packs.defaultName", { number: packs.length + 1 }),
      submitLabel: t("packs.create"),
      onSubmit(name) {
        const packId = dispatch(createPack(trip.id, name));
        router.push(`/packs/${packId}`);
      },
    });
  }

  const header = (
    <>
      <TrailCard trip={trip} />
      <Row isJustified style={styles.packsHeading}>
        <Text variant="barTitle" role="heading">
          {t("trips.packs")}
        </Text>
        {packs.length > 1 && (
          <PillButton
            icon="scale-balance"
            label={t("trips.compare")}
            onPress={() => router.push(`/trips/${trip.id}/compare`)}
          />
        )}
      </Row>
      {packs.length === 0 && <Text color="textMuted">{t("trips.noPacks")}</Text>}
    </>
  );

  return (
    <Screen>
      <TopBar title={trip.name} subtitle={formatTripDates(trip)}>
        <IconButton
          icon="pencil-outline"
          label={t("trips.editTrip")}
          onPress={() => router.push(`/trips/${trip.id}/edit`)}
        />
      </TopBar>
      <List
        data={packs}
        keyExtractor={(pack) => pack.id}
        renderItem={({ item: pack }) => <PackCard pack={pack} />}
        ListHeaderComponent={header}
        {...refreshProps}
      />
      <BottomBar>
        <Button
          icon="plus"
          label={t("packs.addPack")}
          onPress={() => runWithinLimit(startNewPack)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  packsHeading: { minHeight: sizes.touchTarget, marginTop: spacing.lg, marginBottom: spacing.xs },
});
