import { useTranslation } from "react-i18next";
import type { Kit, Pack } from "@/api/schema.generated";
import type { MenuItem } from "@/components/overlays/Menu";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useAppDispatch } from "@/store/hooks";
import { deleteRecords, updateRecord } from "@/store/recordActions";

interface ContainerMenuItems {
  renameItem: MenuItem;
  deleteItem: MenuItem;
}

/** Returns the items that the menus of a pack and a kit have in common. */
export function useContainerMenuItems(container: Pack | Kit): ContainerMenuItems {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showNameDialog, showConfirmation } = useDialogs();
  const keyPrefix = container.type === "pack" ? "packs.delete" : "kits.delete";

  const renameItem: MenuItem = {
    icon: "pencil-outline",
    title: t("common.rename"),
    onPress: () =>
      showNameDialog({
        title: t("common.rename"),
        initialName: container.name,
        submitLabel: t("common.save"),
        onSubmit: (name) => dispatch(updateRecord(container.type, container.id, { name })),
      }),
  };

  const deleteItem: MenuItem = {
    icon: "trash-can-outline",
    title: t(`${keyPrefix}.action`),
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: t(`${keyPrefix}.title`, { name: container.name }),
        message: t(`${keyPrefix}.message`),
        confirmLabel: t(`${keyPrefix}.action`),
        onConfirm: () => dispatch(deleteRecords([container])),
      }),
  };

  return { renameItem, deleteItem };
}
