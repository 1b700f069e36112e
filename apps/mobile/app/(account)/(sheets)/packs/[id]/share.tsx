import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { ShareScreen } from "@/share/ShareScreen";

export default function ShareRoute(): ReactNode {
  return <RecordRoute type="pack">{(pack) => <ShareScreen pack={pack} />}</RecordRoute>;
}
