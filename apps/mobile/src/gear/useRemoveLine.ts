import { getGearTitle } from "@tareline/core";
import { useTranslation } from "react-i18next";
import type { GearItem, KitItem, PackItem } from "@/api/schema.generated";
import { useToast } from "@/components/overlays/ToastProvider";
import { useAppDispatch } from "@/store/hooks";
import { deleteRecords, saveRecords } from "@/store/recordActions";

/** Returns the function that removes an item from a pack or kit, and offers to undo that. */
export function useRemoveLine(): (line: PackItem | KitItem, gearItem: GearItem) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (line, gearItem) => {
    dispatch(deleteRecords([line]));
    showToast({
      message: t("gear.removed", { name: getGearTitle(gearItem) }),
      action: { label: t("common.undo"), onPress: () => dispatch(saveRecords([line])) },
    });
  };
}
