import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GearItem } from "@/api/schema.generated";
import { CheckMark } from "@/components/controls/CheckMark";
import { CategoryList } from "@/components/lists/CategoryList";
import { Tag } from "@/components/Tag";
import { playSelectionHaptic } from "@/lib/haptics";
import type { Selection } from "@/lib/useSelection";
import { GearFilterBar } from "./GearFilterBar";
import { GearRow } from "./GearRow";
import { NoGearMatches } from "./NoGearMatches";
import { useGearFilter } from "./useGearFilter";

interface GearPickerProps {
  /** Ids of the items that the pack or kit already has. They are listed but cannot be selected. */
  addedIds: ReadonlySet<string>;
  selection: Selection;
}

/** Selects several closet items. The selection persists across searches and filters. */
export function GearPicker({ addedIds, selection }: GearPickerProps): ReactNode {
  const { items, filter, changeFilter } = useGearFilter();

  return (
    <>
      <GearFilterBar filter={filter} onChange={changeFilter} />
      {items.length === 0 ? (
        <NoGearMatches filter={filter} />
      ) : (
        <CategoryList
          items={items}
          scrollResetKey={filter}
          renderItem={(gearItem) => (
            <PickerRow
              gearItem={gearItem}
              isAdded={addedIds.has(gearItem.id)}
              isSelected={selection.selectedIds.includes(gearItem.id)}
              onToggle={selection.toggleId}
            />
          )}
        />
      )}
    </>
  );
}

interface PickerRowProps {
  gearItem: GearItem;
  isAdded: boolean;
  isSelected: boolean;
  onToggle(gearItemId: string): void;
}

const PickerRow = memo(function PickerRow({
  gearItem,
  isAdded,
  isSelected,
  onToggle,
}: PickerRowProps): ReactNode {
  const { t } = useTranslation();
  const isChecked = isAdded || isSelected;

  function handlePress(): void {
    playSelectionHaptic();
    onToggle(gearItem.id);
  }

  return (
    <GearRow
      gearItem={gearItem}
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} isDisabled={isAdded} />}
      titleColor={isAdded ? "textMuted" : "text"}
      tag={isAdded && <Tag label={t("gear.picker.alreadyAdded")} color="textMuted" />}
      isDisabled={isAdded}
      onPress={handlePress}
    />
  );
});
