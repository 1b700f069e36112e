import { calculatePackTotals, type UnitSystem } from "@tareline/core";
import { and, desc, eq, not, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { users } from "../db/schema/accounts";
import { gearItems, packItems, packs, trips, userSettings } from "../db/schema/records";
import type { PublicList } from "../schemas/publicList";
import { SLUG_PATTERN } from "./shareLinks";

export interface SharedPack {
  slug: string;
  userId: string;
  /** Increases with every write to any of the owner's records. */
  userRevision: number;
  packId: string;
  packName: string;
  tripName: string;
  unitSystem: UnitSystem;
}

/** Returns a lookup of a visible pack by its slug. The query is prepared, as every view runs it. */
export function prepareSharedPackLookup(
  db: Database,
): (slug: string) => Promise<SharedPack | null> {
  const query = db
    .select({
      userId: users.id,
      userRevision: users.revision,
      packId: packs.id,
      packName: packs.name,
      tripName: trips.name,
      unitSystem: userSettings.unitPref,
    })
    .from(packs)
    .innerJoin(users, eq(users.id, packs.userId))
    .innerJoin(trips, and(eq(trips.userId, packs.userId), eq(trips.id, packs.tripId)))
    .leftJoin(userSettings, eq(userSettings.userId, packs.userId))
    .where(
      and(eq(packs.shareSlug, sql.placeholder("slug")), not(packs.deleted), not(trips.deleted)),
    )
    .prepare("find_shared_pack");

  return async (slug) => {
    if (!SLUG_PATTERN.test(slug)) return null;
    const [pack] = await query.execute({ slug });
    return pack ? { ...pack, slug, unitSystem: pack.unitSystem ?? "metric" } : null;
  };
}

/** Returns the public fields of `pack` and of its items, heaviest line first. */
export async function readPublicList(db: Database, pack: SharedPack): Promise<PublicList> {
  const { userId, packId, tripName, packName, unitSystem } = pack;
  const items = await db
    .select({
      brand: gearItems.brand,
      product: gearItems.product,
      category: gearItems.category,
      weightGrams: gearItems.weightGrams,
      qty: packItems.qty,
      worn: packItems.worn,
      wornQty: packItems.wornQty,
      consumable: packItems.consumable,
    })
    .from(packItems)
    .innerJoin(gearItems, and(eq(gearItems.userId, userId), eq(gearItems.id, packItems.gearItemId)))
    .where(
      and(
        eq(packItems.userId, userId),
        eq(packItems.packId, packId),
        not(packItems.deleted),
        not(gearItems.deleted),
      ),
    )
    .orderBy(
      desc(sql`${gearItems.weightGrams} * ${packItems.qty}`),
      gearItems.product,
      gearItems.id,
    );
  return { tripName, packName, unitSystem, totals: calculatePackTotals(items), items };
}
