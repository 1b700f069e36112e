import type { ReactNode } from "react";
import { EditGearItemScreen } from "@/gear/EditGearItemScreen";
import { RecordRoute } from "@/navigation/RecordRoute";

export default function EditGearItemRoute(): ReactNode {
  return (
    <RecordRoute type="gearItem">
      {(gearItem) => <EditGearItemScreen gearItem={gearItem} />}
    </RecordRoute>
  );
}
