import { randomUUID } from "node:crypto";
import { MS_PER_DAY, TRAIL_FIELDS } from "@tareline/core";
import { v5 as uuidv5 } from "uuid";
import type { Database } from "../src/db/client";
import type { SyncRecord } from "../src/schemas/records";
import { listProducts } from "../src/services/catalog/products";
import { pullRecords } from "../src/services/sync/pull";
import { pushRecords } from "../src/services/sync/push";
import { findTrail } from "../src/services/trails/lookup";
import { ensureUserByEmail } from "../src/services/users";
import {
  COMFORT_PACK_LINES,
  COOK_KIT_LINES,
  type DemoLine,
  LIGHT_PACK_LINES,
  WISHLIST_LINES,
} from "./demoGear";
import { DEMO_EMAIL } from "./fakes";

interface DemoTrip {
  name: string;
  trailName: string;
  startOffsetDays: number;
  dayCount: number;
}

// Both trails are in season all year, so the dates are plausible whenever the account is seeded.
const UPCOMING_TRIP: DemoTrip = {
  name: "Catalina crossing",
  trailName: "Trans-Catalina Trail",
  startOffsetDays: 19,
  dayCount: 4,
};
const PAST_TRIP: DemoTrip = {
  name: "Lost Coast with Sam",
  trailName: "Lost Coast Trail",
  startOffsetDays: -75,
  dayCount: 3,
};

/** Fills the demo account, unless it has records. Requires the seeded catalog and trails. */
export async function seedDemoAccount(db: Database): Promise<void> {
  const user = await ensureUserByEmail(db, DEMO_EMAIL);
  const { records: existingRecords } = await pullRecords(db, user.id, 0);
  if (existingRecords.length > 0) return;

  const { rejectedRecords } = await pushRecords(db, user.id, await buildDemoRecords(db, user.id));
  if (rejectedRecords.length > 0) {
    throw new Error(`pushRecords rejected demo records: ${JSON.stringify(rejectedRecords)}`);
  }
}

async function buildDemoRecords(db: Database, userId: string): Promise<SyncRecord[]> {
  const ownedLines = [...LIGHT_PACK_LINES, ...COMFORT_PACK_LINES, ...COOK_KIT_LINES];
  const ownedLinesByName = new Map(ownedLines.map((line) => [line.name, line]));
  const gearItems = await Promise.all([
    ...[...ownedLinesByName.values()].map((line) => buildGearItem(db, line, { isWishlist: false })),
    ...WISHLIST_LINES.map((line) => buildGearItem(db, line, { isWishlist: true })),
  ]);
  const profile: SyncRecord = {
    ...buildBaseFields(),
    type: "hikerProfile",
    name: "Alex",
    heightCm: 178,
    weightKg: 72,
    age: 34,
    sex: "male",
    bodyType: "average",
  };
  const kit: SyncRecord = { ...buildBaseFields(), type: "kit", name: "Cook kit" };
  const upcomingTrip = await buildTrip(db, UPCOMING_TRIP);
  const lightPack = buildPack("Fast and light", upcomingTrip.id, profile.id);
  const comfortPack = buildPack("Comfort", upcomingTrip.id, profile.id);

  return [
    { ...buildBaseFields(userId), type: "userSettings", unitPref: "metric" },
    profile,
    ...gearItems,
    upcomingTrip,
    await buildTrip(db, PAST_TRIP),
    kit,
    lightPack,
    comfortPack,
    ...COOK_KIT_LINES.map(
      (line): SyncRecord => ({ ...buildLineFields(kit.id, line), type: "kitItem", kitId: kit.id }),
    ),
    ...LIGHT_PACK_LINES.map((line) => buildPackItem(lightPack.id, line, null)),
    ...COMFORT_PACK_LINES.map((line) => buildPackItem(comfortPack.id, line, null)),
    ...COOK_KIT_LINES.map((line) => buildPackItem(comfortPack.id, line, kit.id)),
  ];
}

type BaseFields = Pick<SyncRecord, "id" | "updatedAt" | "deleted">;

function buildBaseFields(id: string = randomUUID()): BaseFields {
  return { id, updatedAt: new Date().toISOString(), deleted: false };
}

function getGearItemId(name: string): string {
  return uuidv5(name, uuidv5.URL);
}

async function buildGearItem(
  db: Database,
  line: DemoLine,
  { isWishlist }: { isWishlist: boolean },
): Promise<SyncRecord> {
  const { products } = await listProducts(db, { q: line.name, sort: "weight", limit: 50 });
  const match = products.find(({ brand, product }) => `${brand} ${product}` === line.name);
  if (!match) throw new Error(`The catalog has no product named "${line.name}"`);
  return {
    ...buildBaseFields(getGearItemId(line.name)),
    type: "gearItem",
    brand: match.brand,
    product: match.product,
    weightGrams: match.weightGrams,
    priceCents: match.priceCents,
    currency: match.currency,
    category: match.category,
    isWishlist,
    isConsumableDefault: line.consumable ?? false,
    catalogId: match.id,
    notes: null,
  };
}

async function buildTrip(db: Database, trip: DemoTrip): Promise<SyncRecord> {
  const startDate = formatRelativeDate(trip.startOffsetDays);
  const endDate = formatRelativeDate(trip.startOffsetDays + trip.dayCount - 1);
  const trail = await findTrail(db, { name: trip.trailName, start: startDate, end: endDate });
  if (!trail) throw new Error(`No trail matches trailName "${trip.trailName}"`);
  return {
    ...buildBaseFields(),
    type: "trip",
    name: trip.name,
    startDate,
    endDate,
    trailName: trail.name,
    distanceKm: trail.distanceKm,
    elevationGainM: trail.elevationGainM,
    terrain: trail.terrain,
    tempMinC: trail.tempMinC,
    tempMaxC: trail.tempMaxC,
    pace: "moderate",
    autoFilled: TRAIL_FIELDS.filter((field) => trail[field] !== null),
  };
}

function formatRelativeDate(offsetDays: number): string {
  return new Date(Date.now() + offsetDays * MS_PER_DAY).toISOString().slice(0, 10);
}

function buildPack(name: string, tripId: string, profileId: string): SyncRecord {
  return {
    ...buildBaseFields(),
    type: "pack",
    tripId,
    name,
    profileId,
    shareSlug: null,
    checklistMode: false,
  };
}

/** Derives the line's id as the app does, so adding the same item there updates this line. */
function buildLineFields(
  parentId: string,
  line: DemoLine,
): BaseFields & { gearItemId: string; qty: number } {
  const gearItemId = getGearItemId(line.name);
  return { ...buildBaseFields(uuidv5(gearItemId, parentId)), gearItemId, qty: line.qty ?? 1 };
}

function buildPackItem(packId: string, line: DemoLine, kitId: string | null): SyncRecord {
  return {
    ...buildLineFields(packId, line),
    type: "packItem",
    packId,
    worn: line.worn ?? false,
    wornQty: line.wornQty ?? null,
    consumable: line.consumable ?? false,
    packed: false,
    kitId,
  };
}
