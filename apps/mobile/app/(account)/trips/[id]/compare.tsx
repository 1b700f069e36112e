import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { CompareScreen } from "@/packs/compare/CompareScreen";

export default function CompareRoute(): ReactNode {
  return <RecordRoute type="trip">{(trip) => <CompareScreen trip={trip} />}</RecordRoute>;
}
