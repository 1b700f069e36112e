import { buildGearItem, buildPack, buildPackItem, buildTrip } from "@tareline/core/test";

/** Pushes a trip and a pack. Each of `lines` holds the overrides of a gear item and its pack item. */
export async function pushPack(client, { tripFields = {}, packFields = {}, lines = [] } = {}) {
  const trip = buildTrip(tripFields);
  const pack = buildPack(trip, packFields);
  const gearItems = lines.map((line) => buildGearItem(line.gear));
  const packItems = lines.map((line, index) =>
    buildPackItem(pack, gearItems[index], line.packItem),
  );
  await client.pushRecords(trip, pack, ...gearItems, ...packItems);
  return { trip, pack, gearItems, packItems, sharePath: `/packs/${pack.id}/share` };
}

export async function pushSharedPack(client, options = {}) {
  const pushedPack = await pushPack(client, options);
  const { slug } = (await client.post(pushedPack.sharePath).expect(200)).body;
  return { ...pushedPack, slug, publicPath: `/public/${slug}` };
}
