import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { NewPackItemScreen } from "@/packs/NewPackItemScreen";

export default function NewPackItemRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <NewPackItemScreen pack={pack} />}</RecordRoute>;
}
