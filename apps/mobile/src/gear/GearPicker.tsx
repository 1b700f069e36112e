import { memo, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import type { GearItem } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { CheckMark } from "@/components/controls/CheckMark";
import { BottomBar } from "@/components/layout/BottomBar";
import { CategoryList } from "@/components/lists/CategoryList";
import { Tag } from "@/components/Tag";
import { playSelectionHaptic } from "@/lib/haptics";
import { GearFilterBar } from "./GearFilterBar";
import { GearRow } from "./GearRow";
import { NoGearMatches } from "./NoGearMatches";
import { useGearFilter } from "./useGearFilter";

interface GearPickerProps {
  /** Ids of the items that the pack or kit already has. They are listed but cannot be selected. */
  addedIds: ReadonlySet<string>;
  onConfirm(selectedIds: string[]): void;
  /** Called when the user asks for a new item. It receives the selection, which must not be lost. */
  onNewItem(selectedIds: string[]): void;
}

/** Selects several closet items. The selection persists across searches and filters. */
export function GearPicker({ addedIds, onConfirm, onNewItem }: GearPickerProps): ReactNode {
  const { t } = useTranslation();
  const { items, filter, changeFilter } = useGearFilter();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const toggleSelection = useCallback((id: string) => {
    playSelectionHaptic();
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }, []);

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
              isSelected={selectedIds.includes(gearItem.id)}
              onToggle={toggleSelection}
            />
          )}
        />
      )}
      <BottomBar>
        <Button
          variant="secondary"
          icon="plus"
          label={t("gear.newItem")}
          onPress={() => onNewItem(selectedIds)}
        />
        <Button
          label={t("gear.picker.confirm", { count: selectedIds.length })}
          isDisabled={selectedIds.length === 0}
          onPress={() => onConfirm(selectedIds)}
        />
      </BottomBar>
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
  return (
    <GearRow
      gearItem={gearItem}
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} />}
      titleColor={isAdded ? "textMuted" : "text"}
      tag={isAdded && <Tag label={t("gear.picker.alreadyAdded")} color="textMuted" />}
      isDisabled={isAdded}
      onPress={() => onToggle(gearItem.id)}
    />
  );
});
