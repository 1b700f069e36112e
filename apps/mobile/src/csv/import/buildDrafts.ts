import { MAX_NAME_LENGTH } from "@tareline/core";
import { i18n } from "@/i18n";
import { truncateText } from "@/lib/truncateText";
import { buildPackItemDraft } from "@/packs/lineActions";
import { buildBlankPack } from "@/packs/packActions";
import type { RecordDraft } from "@/store/records";
import { buildBlankTrip } from "@/trips/tripEdit";
import { resolveCurrency } from "./currencies";
import type { ImportItem, ItemRow } from "./types";

interface DraftOptions {
  generateId: () => string;
  /** The trip's date, as `YYYY-MM-DD`. */
  todayDate: string;
  /** The code for the prices whose currency the file does not name. */
  defaultCurrency: string;
  /** The file name, which the trip and the pack are named after. */
  fileName: string;
  shouldCreatePack: boolean;
}

function getPackName(fileName: string): string {
  const name = fileName
    .replace(/\.(csv|tsv|txt)$/i, "")
    .replace(/[_\s]+/g, " ")
    .trim();
  return truncateText(name, MAX_NAME_LENGTH) || i18n.t("csv.importedPackName");
}

function buildGearDraft(
  id: string,
  item: ImportItem,
  defaultCurrency: string,
): RecordDraft<"gearItem"> {
  const currency = item.currency ?? (item.priceCents === null ? null : defaultCurrency);
  return {
    type: "gearItem",
    id,
    deleted: false,
    brand: item.brand,
    product: item.product,
    category: item.category,
    weightGrams: item.weightGrams,
    priceCents: item.priceCents,
    currency: currency && resolveCurrency(currency, defaultCurrency),
    isWishlist: item.isWishlist,
    isConsumableDefault: item.consumable,
    catalogId: null,
    notes: item.notes,
  };
}

function buildTripDraft(id: string, name: string, date: string): RecordDraft<"trip"> {
  return { type: "trip", id, deleted: false, ...buildBlankTrip(name, date) };
}

function buildPackDraft(id: string, trip: RecordDraft<"trip">): RecordDraft<"pack"> {
  return { type: "pack", id, deleted: false, ...buildBlankPack(trip.id, trip.name) };
}

function buildLineDraft(
  packId: string,
  gearItemId: string,
  { qty, worn, wornQty, consumable }: ImportItem,
): RecordDraft<"packItem"> {
  const draft = buildPackItemDraft(packId, { id: gearItemId, isConsumableDefault: consumable });
  return { ...draft, qty, worn, wornQty };
}

/** Returns the records that import `itemRows`, parents first: gear, then trip, pack and lines. */
export function buildDrafts(itemRows: readonly ItemRow[], options: DraftOptions): RecordDraft[] {
  const { generateId } = options;
  const entries = itemRows.map(({ item, closetItemId }) => ({
    item,
    isNew: closetItemId === null,
    gearItemId: closetItemId ?? generateId(),
  }));
  const gearDrafts = entries
    .filter((entry) => entry.isNew)
    .map((entry) => buildGearDraft(entry.gearItemId, entry.item, options.defaultCurrency));
  if (!options.shouldCreatePack) return gearDrafts;

  const trip = buildTripDraft(generateId(), getPackName(options.fileName), options.todayDate);
  const pack = buildPackDraft(generateId(), trip);
  const lineDrafts = entries
    .filter((entry) => entry.item.qty > 0)
    .map((entry) => buildLineDraft(pack.id, entry.gearItemId, entry.item));
  return [...gearDrafts, trip, pack, ...lineDrafts];
}
