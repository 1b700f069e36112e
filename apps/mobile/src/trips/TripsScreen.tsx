import { FREE_TIER_LIMITS } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectVisibleCount } from "@/billing/limits";
import { useIsPro } from "@/billing/useIsPro";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TitleBar } from "@/components/layout/TitleBar";
import { List } from "@/components/lists/List";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { StateMessage } from "@/components/StateMessage";
import { useAppSelector } from "@/store/hooks";
import { FirstPullGate } from "@/sync/FirstPullGate";
import { usePullToSync } from "@/sync/usePullToSync";
import { TripCard } from "./TripCard";
import { selectTrips } from "./tripSelectors";
import { useTodayDate } from "./useTodayDate";

function openNewTrip(): void {
  router.push("/trips/new");
}

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const todayDate = useTodayDate();
  const trips = useAppSelector(selectTrips);
  const packCount = useAppSelector((state) => selectVisibleCount(state, "pack"));
  const refreshProps = usePullToSync();

  const upcomingTrips = trips.filter((trip) => trip.endDate >= todayDate).reverse();
  const pastTrips = trips.filter((trip) => trip.endDate < todayDate);
  const isWithinFreeTier = !isPro && packCount <= FREE_TIER_LIMITS.pack;
  const packSummary = isWithinFreeTier
    ? t("trips.freePacksUsed", { count: packCount, limit: FREE_TIER_LIMITS.pack })
    : t("trips.packCount", { count: packCount });

  return (
    <Screen>
      <TitleBar title={t("common.tabs.trips")} subtitle={trips.length > 0 ? packSummary : null}>
        <IconButton icon="plus" label={t("trips.addTrip")} onPress={openNewTrip} />
      </TitleBar>
      {trips.length > 0 ? (
        <List
          data={[...upcomingTrips, ...pastTrips]}
          keyExtractor={(trip) => trip.id}
          renderItem={({ item: trip }) => (
            <>
              {trip === pastTrips[0] && <SectionHeader title={t("trips.pastTrips")} />}
              <TripCard trip={trip} todayDate={todayDate} />
            </>
          )}
          {...refreshProps}
        />
      ) : (
        <FirstPullGate>
          <StateMessage
            icon="image-filter-hdr-outline"
            title={t("trips.empty.title")}
            message={t("trips.empty.message")}
          >
            <Button icon="plus" label={t("trips.newTrip")} onPress={openNewTrip} />
          </StateMessage>
        </FirstPullGate>
      )}
    </Screen>
  );
}
