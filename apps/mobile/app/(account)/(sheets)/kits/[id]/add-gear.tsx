import type { ReactNode } from "react";
import { AddKitGearScreen } from "@/kits/AddKitGearScreen";
import { RecordRoute } from "@/navigation/RecordRoute";

export default function AddKitGearRoute(): ReactNode {
  return <RecordRoute type="kit">{(kit) => <AddKitGearScreen kit={kit} />}</RecordRoute>;
}
