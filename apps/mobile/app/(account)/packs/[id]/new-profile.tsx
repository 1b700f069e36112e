import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { NewProfileScreen } from "@/profiles/NewProfileScreen";

export default function NewPackProfileRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <NewProfileScreen packId={pack.id} />}</RecordRoute>;
}
