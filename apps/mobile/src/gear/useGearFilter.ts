import { useCallback, useMemo, useState } from "react";
import type { GearItem } from "@/api/schema.generated";
import { useAppSelector } from "@/store/hooks";
import { filterGearItems, type GearFilter, type SortOrder } from "./gearFilter";
import { selectGearItems } from "./gearSelectors";

interface FilteredGear {
  items: GearItem[];
  isClosetEmpty: boolean;
  filter: GearFilter;
  changeFilter(changes: Partial<GearFilter>): void;
}

export function useGearFilter(sortOrder: SortOrder = "name"): FilteredGear {
  const allItems = useAppSelector(selectGearItems);
  const [filter, setFilter] = useState<GearFilter>({
    query: "",
    isWishlist: false,
    category: null,
  });
  const changeFilter = useCallback(
    (changes: Partial<GearFilter>) => setFilter((previous) => ({ ...previous, ...changes })),
    [],
  );

  const items = useMemo(() => {
    const matches = filterGearItems(allItems, filter);
    return sortOrder === "weight"
      ? matches.sort((left, right) => right.weightGrams - left.weightGrams)
      : matches;
  }, [allItems, filter, sortOrder]);

  return { items, isClosetEmpty: allItems.length === 0, filter, changeFilter };
}
