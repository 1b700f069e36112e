import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useCsvExport } from "@/csv/useCsvExport";
import { useContainerMenuItems } from "@/gear/useContainerMenuItems";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { packSortOrderToggled, selectArePacksSortedByWeight } from "@/store/preferencesSlice";
import { useDuplicatePack } from "./useDuplicatePack";

/** Returns the function that opens the Pack Editor's menu. */
export function usePackMenu(pack: Pack): () => void {
  const { t } = useTranslation();
  const { renameItem, deleteItem } = useContainerMenuItems(pack);
  const startDuplication = useDuplicatePack(pack);
  const { exportPack } = useCsvExport();
  const { showMenu } = useDialogs();
  const dispatch = useAppDispatch();
  const nextSortOrder = useAppSelector(selectArePacksSortedByWeight) ? "name" : "weight";

  return () =>
    showMenu({
      title: pack.name,
      items: [
        renameItem,
        {
          icon: "swap-vertical",
          title: t(`packs.sortBy.${nextSortOrder}`),
          onPress: () => dispatch(packSortOrderToggled()),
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
        deleteItem,
      ],
    });
}
