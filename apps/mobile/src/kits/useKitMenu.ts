import { useTranslation } from "react-i18next";
import type { Kit } from "@/api/schema.generated";
import type { MenuItem } from "@/components/overlays/Menu";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useAppDispatch } from "@/store/hooks";
import { deleteRecords, updateRecord } from "@/store/recordActions";

/** Returns the function that opens the Kit Editor's menu. */
export function useKitMenu(kit: Kit): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showMenu, showNameDialog, showConfirmation } = useDialogs();

  const renameItem: MenuItem = {
    icon: "pencil-outline",
    title: t("common.rename"),
    onPress: () =>
      showNameDialog({
        title: t("common.rename"),
        initialName: kit.name,
        submitLabel: t("common.save"),
        onSubmit: (name) => dispatch(updateRecord("kit", kit.id, { name })),
      }),
  };

  const deleteItem: MenuItem = {
    icon: "trash-can-outline",
    title: t("kits.delete.action"),
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: t("kits.delete.title", { name: kit.name }),
        message: t("kits.delete.message"),
        confirmLabel: t("kits.delete.action"),
        onConfirm: () => dispatch(deleteRecords([kit])),
      }),
  };

  return () => showMenu({ title: kit.name, items: [renameItem, deleteItem] });
}
