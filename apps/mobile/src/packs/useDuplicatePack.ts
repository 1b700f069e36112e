import { MAX_NAME_LENGTH } from "@tareline/core";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { useTierLimit } from "@/billing/limits";
import { useToast } from "@/components/overlays/ToastProvider";
import { useDialogs } from "@/components/overlays/useDialogs";
import { truncateText } from "@/lib/truncateText";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import { useAccount } from "@/sync/AccountProvider";
import { formatDateRange } from "@/trips/tripDates";
import { selectTrips } from "@/trips/tripSelectors";
import { duplicatePack } from "./packActions";

/** Returns the function that asks for a trip, copies `pack` into it and opens the copy. */
export function useDuplicatePack(pack: Pack): () => void {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useToast();
  const { showMenu } = useDialogs();
  const { runWithinLimit } = useTierLimit("pack");
  const trips = useAppSelector(selectTrips);

  function duplicateIntoTrip(tripId: string): void {
    // Another device can delete the trip while the menu is open.
    if (!selectVisibleRecord(store.getState(), "trip", tripId)) {
      showToast({ message: t("common.recordDeleted", { type: t("common.recordTypes.trip") }) });
      return;
    }
    const suffix = tripId === pack.tripId ? t("packs.duplicate.nameSuffix") : "";
    const name = truncateText(pack.name, MAX_NAME_LENGTH - suffix.length) + suffix;
    const copyId = store.dispatch(duplicatePack(pack, tripId, name));
    router.replace(`/packs/${copyId}`);
  }

  function chooseTrip(): void {
    if (trips.length === 1) {
      duplicateIntoTrip(pack.tripId);
      return;
    }
    showMenu({
      title: t("packs.duplicate.title"),
      items: trips.map((trip) => ({
        title: trip.name,
        subtitle: trip.id === pack.tripId ? t("packs.duplicate.thisTrip") : formatDateRange(trip),
        onPress: () => duplicateIntoTrip(trip.id),
      })),
    });
  }

  return () => runWithinLimit(chooseTrip);
}
