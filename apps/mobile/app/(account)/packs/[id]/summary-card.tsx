import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { SummaryCardScreen } from "@/share/card/SummaryCardScreen";

export default function SummaryCardRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <SummaryCardScreen pack={pack} />}</RecordRoute>;
}
