import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { SheetScreen } from "@/components/layout/SheetScreen";
import { GearPicker } from "@/gear/GearPicker";
import { navigateBack } from "@/lib/navigateBack";
import { useAppDispatch } from "@/store/hooks";
import { addGearToPack } from "./lineActions";
import { usePackLines } from "./usePackLines";

export function AddGearScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const addedIds = new Set(usePackLines(pack.id).map((line) => line.gearItem.id));

  function addSelection(gearItemIds: string[]): void {
    dispatch(addGearToPack(pack.id, gearItemIds));
    navigateBack();
  }

  function openNewItem(gearItemIds: string[]): void {
    dispatch(addGearToPack(pack.id, gearItemIds));
    router.replace(`/packs/${pack.id}/new-item`);
  }

  return (
    <SheetScreen title={t("packs.addGear")} subtitle={pack.name}>
      <GearPicker addedIds={addedIds} onConfirm={addSelection} onNewItem={openNewItem} />
    </SheetScreen>
  );
}
