import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { useAppDispatch } from "@/store/hooks";
import { setChecklistMode } from "./checklistActions";
import { useChecklistProgress } from "./useChecklistProgress";

/** Turns `checklistMode` on and opens the checklist. While the mode is on, it shows the progress. */
export function ChecklistButton({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { packedCount, lineCount } = useChecklistProgress(pack.id);
  const label = pack.checklistMode
    ? t("checklist.progress", { packedCount, lineCount })
    : t("packs.checklist");

  function openChecklist(): void {
    dispatch(setChecklistMode(pack.id, true));
    router.push(`/packs/${pack.id}/checklist`);
  }

  return (
    <Button variant="secondary" icon="format-list-checks" label={label} onPress={openChecklist} />
  );
}
