import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Kit } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { SheetScreen } from "@/components/layout/SheetScreen";
import { GearPicker } from "@/gear/GearPicker";
import { navigateBack } from "@/lib/navigateBack";
import { useSelection } from "@/lib/useSelection";
import { useAppDispatch } from "@/store/hooks";
import { addGearToKit } from "./kitActions";
import { useKitLines } from "./useKitLines";

export function AddKitGearScreen({ kit }: { kit: Kit }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selection = useSelection();
  const addedIds = new Set(useKitLines(kit.id).map((line) => line.gearItem.id));
  const { selectedIds } = selection;

  function confirmSelection(): void {
    dispatch(addGearToKit(kit.id, selectedIds));
    navigateBack();
  }

  function openNewItem(): void {
    dispatch(addGearToKit(kit.id, selectedIds));
    router.replace(`/kits/${kit.id}/new-item`);
  }

  return (
    <SheetScreen title={t("packs.addGear")} subtitle={kit.name}>
      <GearPicker addedIds={addedIds} selection={selection} />
      <BottomBar>
        <Button variant="secondary" icon="plus" label={t("gear.newItem")} onPress={openNewItem} />
        <Button
          label={t("gear.picker.confirm", { count: selectedIds.length })}
          isDisabled={selectedIds.length === 0}
          onPress={confirmSelection}
        />
      </BottomBar>
    </SheetScreen>
  );
}
