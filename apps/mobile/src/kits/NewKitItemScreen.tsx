import type { ReactNode } from "react";
import type { Kit } from "@/api/schema.generated";
import { NewGearItemScreen } from "@/gear/NewGearItemScreen";
import { useAppDispatch } from "@/store/hooks";
import { addGearToKit } from "./kitActions";

/** Creates a closet item and adds it to `kit`. */
export function NewKitItemScreen({ kit }: { kit: Kit }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <NewGearItemScreen onCreated={(gearItemId) => dispatch(addGearToKit(kit.id, [gearItemId]))} />
  );
}
