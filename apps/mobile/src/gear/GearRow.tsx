import { formatWeight, getGearTitle } from "@tareline/core";
import type { PropsWithChildren, ReactNode } from "react";
import type { GearItem } from "@/api/schema.generated";
import { CategoryTile } from "@/components/IconTile";
import { ListRow, type ListRowProps } from "@/components/lists/ListRow";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { getGearSubtitle } from "./gearText";

export function GearRow({
  gearItem,
  ...props
}: PropsWithChildren<{ gearItem: GearItem } & Partial<ListRowProps>>): ReactNode {
  const unitSystem = useAppSelector(selectUnitSystem);
  return (
    <ListRow
      leading={<CategoryTile category={gearItem.category} />}
      title={getGearTitle(gearItem)}
      subtitle={getGearSubtitle(gearItem)}
      value={formatWeight(gearItem.weightGrams, unitSystem)}
      {...props}
    />
  );
}
