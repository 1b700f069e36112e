import { formatWeight, getLineGrams, sumBy } from "@tareline/core";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Kit } from "@/api/schema.generated";
import { CheckMark } from "@/components/controls/CheckMark";
import { List } from "@/components/lists/List";
import { ListRow } from "@/components/lists/ListRow";
import { Tag } from "@/components/Tag";
import { playSelectionHaptic } from "@/lib/haptics";
import type { Selection } from "@/lib/useSelection";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { selectKits } from "./kitSelectors";
import { describeKitLines } from "./kitText";
import { NoKits } from "./NoKits";
import { useKitLines } from "./useKitLines";

interface KitPickerProps {
  /** Ids of the gear items that the pack already has. */
  addedIds: ReadonlySet<string>;
  selection: Selection;
}

export function KitPicker({ addedIds, selection }: KitPickerProps): ReactNode {
  const kits = useAppSelector(selectKits);
  if (kits.length === 0) return <NoKits />;
  return (
    <List
      data={kits}
      keyExtractor={(kit) => kit.id}
      renderItem={({ item: kit }) => (
        <KitPickerRow
          kit={kit}
          addedIds={addedIds}
          isSelected={selection.selectedIds.includes(kit.id)}
          onToggle={selection.toggleId}
        />
      )}
    />
  );
}

interface KitPickerRowProps {
  kit: Kit;
  addedIds: ReadonlySet<string>;
  isSelected: boolean;
  onToggle(kitId: string): void;
}

const KitPickerRow = memo(function KitPickerRow({
  kit,
  addedIds,
  isSelected,
  onToggle,
}: KitPickerRowProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const lines = useKitLines(kit.id);
  const isEmpty = lines.length === 0;
  const overlapCount = lines.filter((line) => addedIds.has(line.gearItem.id)).length;

  function handlePress(): void {
    playSelectionHaptic();
    onToggle(kit.id);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<CheckMark isChecked={isSelected} />}
      title={kit.name}
      titleColor={isEmpty ? "textMuted" : "text"}
      subtitle={describeKitLines(lines)}
      subtitleLineCount={2}
      tag={
        overlapCount > 0 && (
          <Tag label={t("kits.picker.overlap", { count: overlapCount })} color="textMuted" />
        )
      }
      value={formatWeight(sumBy(lines, getLineGrams), unitSystem)}
      isDisabled={isEmpty}
      onPress={handlePress}
    />
  );
});
