import { getLineGrams, getWornQuantity } from "@tareline/core";
import type { GearItem, Pack } from "@/api/schema.generated";
import type { PackLine } from "../packSelectors";
import { hasLines, type RankedPack } from "./packRanking";

/** The packs that hold an item with the quantity and flags of `line`. */
export interface LineVariant {
  line: PackLine;
  packs: Pack[];
}

export interface ItemDifference {
  gearItem: GearItem;
  variants: LineVariant[];
  /** Count of the packs that hold the item. */
  packCount: number;
}

interface ItemDifferences {
  /** The lines whose item no other pack holds, by pack. */
  exclusive: { pack: Pack; lines: PackLine[] }[];
  /** Items in several packs, but not in all. */
  partial: ItemDifference[];
  /** Items in every pack, with differing quantity or flags. */
  modified: ItemDifference[];
}

/** Compares the items of the non-empty packs. Every list in the result is sorted heaviest first. */
export function findItemDifferences(rankedPacks: readonly RankedPack[]): ItemDifferences {
  const packs = rankedPacks.filter(hasLines);
  if (packs.length < 2) return { exclusive: [], partial: [], modified: [] };

  const itemsById = groupLinesByGearItem(packs);
  const exclusive = packs.map(({ pack, lines }) => ({
    pack,
    lines: lines
      .filter((line) => itemsById.get(line.gearItem.id)?.packCount === 1)
      .sort((left, right) => getLineGrams(right) - getLineGrams(left)),
  }));
  const sharedItems = [...itemsById.values()]
    .filter((item) => item.packCount > 1)
    .sort((left, right) => right.gearItem.weightGrams - left.gearItem.weightGrams);

  return {
    exclusive: exclusive.filter(({ lines }) => lines.length > 0).reverse(),
    partial: sharedItems.filter((item) => item.packCount < packs.length),
    modified: sharedItems.filter(
      (item) => item.packCount === packs.length && item.variants.length > 1,
    ),
  };
}

function groupLinesByGearItem(packs: readonly RankedPack[]): Map<string, ItemDifference> {
  const itemsById = new Map<string, ItemDifference>();
  for (const { pack, lines } of packs) {
    for (const line of lines) {
      const { gearItem } = line;
      const item = itemsById.get(gearItem.id) ?? { gearItem, variants: [], packCount: 0 };
      const variant = item.variants.find((other) => areLinesEquivalent(other.line, line));
      if (variant) variant.packs.push(pack);
      else item.variants.push({ line, packs: [pack] });
      item.packCount += 1;
      itemsById.set(gearItem.id, item);
    }
  }
  return itemsById;
}

function areLinesEquivalent(left: PackLine, right: PackLine): boolean {
  return (
    left.qty === right.qty &&
    left.consumable === right.consumable &&
    getWornQuantity(left) === getWornQuantity(right)
  );
}
