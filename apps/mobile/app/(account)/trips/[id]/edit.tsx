import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { EditTripScreen } from "@/trips/EditTripScreen";

export default function EditTripRoute(): ReactNode {
  return <RecordRoute type="trip">{(trip) => <EditTripScreen trip={trip} />}</RecordRoute>;
}
