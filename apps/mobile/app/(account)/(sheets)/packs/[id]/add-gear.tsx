import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { AddGearScreen } from "@/packs/AddGearScreen";

export default function AddGearRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <AddGearScreen pack={pack} />}</RecordRoute>;
}
