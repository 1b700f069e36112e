import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/api/schema.generated";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useDialogs } from "@/components/overlays/useDialogs";
import { navigateBack } from "@/lib/navigateBack";
import { selectTripPacks } from "@/packs/packSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { deleteRecords, updateRecord } from "@/store/recordActions";
import { TripForm } from "./form/TripForm";
import type { TripValues } from "./form/tripSchema";
import { completeTripChanges, resolveRangeConflicts } from "./tripEdit";

export function EditTripScreen({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmation } = useDialogs();
  const packCount = useAppSelector((state) => selectTripPacks(state, trip.id).length);

  function saveChanges(values: TripValues, changedValues: Partial<TripValues>): void {
    const changes = resolveRangeConflicts(trip, changedValues, values);
    dispatch(updateRecord("trip", trip.id, completeTripChanges(trip, changes)));
    navigateBack();
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: t("trips.delete.title", { name: trip.name }),
      message: t("trips.delete.message", { count: packCount }),
      confirmLabel: t("trips.delete.action"),
      onConfirm: () => dispatch(deleteRecords([trip])),
    });
  }

  return (
    <Screen>
      <TopBar title={t("trips.editTrip")}>
        <IconButton
          icon="trash-can-outline"
          label={t("trips.delete.action")}
          onPress={confirmDeletion}
        />
      </TopBar>
      <TripForm initialTrip={trip} onSave={saveChanges} />
    </Screen>
  );
}
