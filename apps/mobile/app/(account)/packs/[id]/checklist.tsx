import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { ChecklistScreen } from "@/packs/checklist/ChecklistScreen";

export default function ChecklistRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <ChecklistScreen pack={pack} />}</RecordRoute>;
}
