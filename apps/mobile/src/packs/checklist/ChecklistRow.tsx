import { formatWeight, getLineGrams } from "@tareline/core";
import { memo, type ReactNode } from "react";
import { CheckMark } from "@/components/controls/CheckMark";
import { ListRow } from "@/components/lists/ListRow";
import { formatLineTitle, getGearSubtitle } from "@/gear/gearText";
import { WishlistTag } from "@/gear/WishlistTag";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinDetails } from "@/lib/joinDetails";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import { selectUnitSystem } from "@/store/unitSystem";
import { togglePacked } from "./checklistActions";

export const ChecklistRow = memo(function ChecklistRow({ lineId }: { lineId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const unitSystem = useAppSelector(selectUnitSystem);
  const packItem = useAppSelector((state) => selectVisibleRecord(state, "packItem", lineId));
  const gearItem = useAppSelector(
    (state) => packItem && selectVisibleRecord(state, "gearItem", packItem.gearItemId),
  );
  if (!packItem || !gearItem) return null;

  const { qty, packed } = packItem;
  const weight = formatWeight(getLineGrams({ weightGrams: gearItem.weightGrams, qty }), unitSystem);
  const handlePress = (): void => {
    playSelectionHaptic();
    dispatch(togglePacked(packItem));
  };

  return (
    <ListRow
      role="checkbox"
      aria-checked={packed}
      leading={<CheckMark isChecked={packed} />}
      title={formatLineTitle(gearItem, qty)}
      titleColor={packed ? "textMuted" : "text"}
      subtitle={joinDetails(getGearSubtitle(gearItem), weight)}
      tag={gearItem.isWishlist && <WishlistTag />}
      onPress={handlePress}
    />
  );
});
