import type { ReactNode } from "react";
import { KitEditorScreen } from "@/kits/KitEditorScreen";
import { RecordRoute } from "@/navigation/RecordRoute";

export default function KitEditorRoute(): ReactNode {
  return <RecordRoute type="kit">{(kit) => <KitEditorScreen kit={kit} />}</RecordRoute>;
}
