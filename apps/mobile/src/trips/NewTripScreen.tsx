import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useAppDispatch } from "@/store/hooks";
import { createRecord } from "@/store/recordActions";
import { TripForm } from "./form/TripForm";
import type { TripValues } from "./form/tripSchema";
import { getTodayDate } from "./tripDates";
import { buildBlankTrip } from "./tripEdit";

export function NewTripScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function createTrip(values: TripValues): void {
    const tripId = dispatch(createRecord({ type: "trip", ...values, autoFilled: [] }));
    router.replace(`/trips/${tripId}`);
  }

  return (
    <Screen>
      <TopBar title={t("trips.newTrip")} />
      <TripForm initialTrip={buildBlankTrip("", getTodayDate())} onSave={createTrip} />
    </Screen>
  );
}
