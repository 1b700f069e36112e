import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { WeightSavingsScreen } from "@/weightSavings/WeightSavingsScreen";

export default function WeightSavingsRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <WeightSavingsScreen pack={pack} />}</RecordRoute>;
}
