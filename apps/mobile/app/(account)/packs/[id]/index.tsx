import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { PackEditorScreen } from "@/packs/PackEditorScreen";

export default function PackEditorRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <PackEditorScreen pack={pack} />}</RecordRoute>;
}
