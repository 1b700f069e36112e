import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useCsvExport } from "@/csv/useCsvExport";
import type { SortOrder } from "@/gear/gearFilter";
import { useAppDispatch } from "@/store/hooks";
import { deleteRecords, updateRecord } from "@/store/recordActions";
import { useDuplicatePack } from "./useDuplicatePack";

/** Returns the function that opens the Pack Editor's menu. */
export function usePackMenu(
  pack: Pack,
  sortOrder: SortOrder,
  onSortOrderChange: (sortOrder: SortOrder) => void,
): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startDuplication = useDuplicatePack(pack);
  const { exportPack } = useCsvExport();
  const { showMenu, showNameDialog, showConfirmation } = useDialogs();
  const nextSortOrder = sortOrder === "name" ? "weight" : "name";

  function startRename(): void {
    showNameDialog({
      title: t("common.rename"),
      initialName: pack.name,
      submitLabel: t("common.save"),
      onSubmit: (name) => dispatch(updateRecord("pack", pack.id, { name })),
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: t("packs.delete.title", { name: pack.name }),
      message: t("packs.delete.message"),
      confirmLabel: t("packs.delete.action"),
      onConfirm: () => dispatch(deleteRecords([pack])),
    });
  }

  return () =>
    showMenu({
      title: pack.name,
      items: [
        { icon: "pencil-outline", title: t("common.rename"), onPress: startRename },
        {
          icon: "swap-vertical",
          title: t(`packs.sortBy.${nextSortOrder}`),
          onPress: () => onSortOrderChange(nextSortOrder),
        },
        { icon: "content-copy", title: t("packs.duplicate.action"), onPress: startDuplication },
        {
          icon: "image-outline",
          title: t("packs.summaryCard"),
          onPress: () => router.push(`/packs/${pack.id}/summary-card`),
        },
        {
          icon: "tray-arrow-up",
          title: t("csv.export.action"),
          subtitle: t("csv.export.packHint"),
          onPress: () => exportPack(pack),
        },
        {
          icon: "trash-can-outline",
          title: t("packs.delete.action"),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
}
