/** Builders of valid sync records, for the tests of the app and the server. */

export const TIMESTAMPS = {
  earlier: "2026-06-01T08:00:00.000Z",
  initial: "2026-06-01T09:00:00.000Z",
  later: "2026-06-01T10:00:00.000Z",
  latest: "2026-06-01T11:00:00.000Z",
};

function buildRecord(type, fields, overrides) {
  return {
    type,
    id: crypto.randomUUID(),
    updatedAt: TIMESTAMPS.initial,
    deleted: false,
    ...fields,
    ...overrides,
  };
}

/** Returns a later version of `record` with `changes` applied. */
export function buildEdit(record, changes = {}) {
  return { ...record, updatedAt: TIMESTAMPS.later, ...changes };
}

export function buildTombstone(record) {
  return buildEdit(record, { deleted: true });
}

export function buildUserSettings(userId, overrides = {}) {
  return buildRecord("userSettings", { id: userId, unitPref: "metric" }, overrides);
}

export function buildHikerProfile(overrides = {}) {
  const fields = {
    name: "Alex",
    heightCm: 180,
    weightKg: 75,
    age: 30,
    sex: "male",
    bodyType: "average",
  };
  return buildRecord("hikerProfile", fields, overrides);
}

export function buildGearItem(overrides = {}) {
  const fields = {
    brand: "Northfell",
    product: "Ridge tent",
    weightGrams: 1200,
    priceCents: null,
    currency: null,
    category: "shelter",
    isWishlist: false,
    isConsumableDefault: false,
    catalogId: null,
    notes: null,
  };
  return buildRecord("gearItem", fields, overrides);
}

export function buildTrip(overrides = {}) {
  const fields = {
    name: "Sierra loop",
    startDate: "2027-07-01",
    endDate: "2027-07-03",
    trailName: null,
    distanceKm: null,
    elevationGainM: null,
    terrain: null,
    tempMinC: null,
    tempMaxC: null,
    pace: "moderate",
    autoFilled: [],
  };
  return buildRecord("trip", fields, overrides);
}

export function buildPack(trip, overrides = {}) {
  const fields = {
    tripId: trip.id,
    name: "Fast and light",
    profileId: null,
    shareSlug: null,
    checklistMode: false,
  };
  return buildRecord("pack", fields, overrides);
}

export function buildPackItem(pack, gearItem, overrides = {}) {
  const fields = {
    packId: pack.id,
    gearItemId: gearItem.id,
    qty: 1,
    worn: false,
    wornQty: null,
    consumable: false,
    packed: false,
    kitId: null,
  };
  return buildRecord("packItem", fields, overrides);
}

export function buildKit(overrides = {}) {
  return buildRecord("kit", { name: "Cook kit" }, overrides);
}

export function buildKitItem(kit, gearItem, overrides = {}) {
  return buildRecord("kitItem", { kitId: kit.id, gearItemId: gearItem.id, qty: 1 }, overrides);
}
