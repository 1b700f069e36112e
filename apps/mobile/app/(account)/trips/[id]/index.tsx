import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { TripDetailScreen } from "@/trips/TripDetailScreen";

export default function TripDetailRoute(): ReactNode {
  return <RecordRoute type="trip">{(trip) => <TripDetailScreen trip={trip} />}</RecordRoute>;
}
