import { buildPack, buildPackItem, buildTrip } from "@tareline/core/test";

const pack = buildPack(buildTrip());

export function buildLine(gearItem, overrides = {}) {
  const packItem = buildPackItem(pack, gearItem, overrides);
  const { category, weightGrams } = gearItem;
  return { ...packItem, category, weightGrams, packItem, gearItem };
}
