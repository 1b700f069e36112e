import { getGearTitle } from "@tareline/core";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/overlays/ToastProvider";
import { useAppDispatch } from "@/store/hooks";
import { getLineId } from "@/store/lineId";
import { saveRecords } from "@/store/recordActions";
import type { Suggestion } from "./findLighterAlternatives";

/** Returns the function that replaces a line with its suggested item, and offers to undo that. */
export function useSwapLine(): (suggestion: Suggestion) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    ({ line: { packItem }, alternative: { record } }: Suggestion): void => {
      const replacement = {
        ...packItem,
        id: getLineId(packItem.packId, record.id),
        gearItemId: record.id,
        packed: false,
        kitId: null,
      };
      dispatch(saveRecords([{ ...packItem, deleted: true }, replacement]));
      showToast({
        message: t("weightSavings.swapped", { name: getGearTitle(record) }),
        action: {
          label: t("common.undo"),
          onPress: () => dispatch(saveRecords([{ ...replacement, deleted: true }, packItem])),
        },
      });
    },
    [dispatch, showToast, t],
  );
}
