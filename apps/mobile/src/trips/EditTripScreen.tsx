import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/api/schema.generated";
import { DeleteButton } from "@/components/controls/DeleteButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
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
  const packCount = useAppSelector((state) => selectTripPacks(state, trip.id).length);

  function saveChanges(values: TripValues, changedValues: Partial<TripValues>): void {
    const changes = resolveRangeConflicts(trip, changedValues, values);
    dispatch(updateRecord("trip", trip.id, completeTripChanges(trip, changes)));
    navigateBack();
  }

  return (
    <Screen>
      <TopBar title={t("trips.editTrip")}>
        <DeleteButton
          label={t("trips.delete.action")}
          title={t("trips.delete.title", { name: trip.name })}
          message={t("trips.delete.message", { count: packCount })}
          onConfirm={() => dispatch(deleteRecords([trip]))}
        />
      </TopBar>
      <TripForm initialTrip={trip} onSave={saveChanges} />
    </Screen>
  );
}
