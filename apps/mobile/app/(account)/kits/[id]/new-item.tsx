import type { ReactNode } from "react";
import { NewKitItemScreen } from "@/kits/NewKitItemScreen";
import { RecordRoute } from "@/navigation/RecordRoute";

export default function NewKitItemRoute(): ReactNode {
  return <RecordRoute type="kit">{(kit) => <NewKitItemScreen kit={kit} />}</RecordRoute>;
}
