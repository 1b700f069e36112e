import type { ReactNode } from "react";
import { CaloriesScreen } from "@/calories/CaloriesScreen";
import { RecordRoute } from "@/navigation/RecordRoute";

export default function CaloriesRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <CaloriesScreen pack={pack} />}</RecordRoute>;
}
