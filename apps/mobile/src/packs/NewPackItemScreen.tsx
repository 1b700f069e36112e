import type { ReactNode } from "react";
import type { Pack } from "@/api/schema.generated";
import { NewGearItemScreen } from "@/gear/NewGearItemScreen";
import { useAppDispatch } from "@/store/hooks";
import { addGearToPack } from "./lineActions";

/** Creates a closet item and adds it to `pack`. */
export function NewPackItemScreen({ pack }: { pack: Pack }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <NewGearItemScreen onCreated={(gearItemId) => dispatch(addGearToPack(pack.id, [gearItemId]))} />
  );
}
