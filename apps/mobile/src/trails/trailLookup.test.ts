import { buildTrip } from "@tareline/core/test";
import { getLocalRecord, openTestAccount } from "@test/testAccount";
import { buildTrailDetail } from "@test/trails";
import { applyTrailLookup } from "./trailLookup";

const QUERY = { name: "Rae Lakes", start: "2027-07-01", end: "2027-07-03" };

/** Applies the response to `QUERY` to a trip that has `tripOverrides` when it arrives. */
async function applyLookup(tripOverrides, trailOverrides = {}) {
  const initialTrip = buildTrip({ trailName: QUERY.name, ...tripOverrides });
  const { store } = await openTestAccount([initialTrip]);
  const result = store.dispatch(
    applyTrailLookup(initialTrip.id, QUERY, buildTrailDetail(trailOverrides)),
  );
  return { result, initialTrip, trip: getLocalRecord(store, initialTrip) };
}

describe("applyTrailLookup", () => {
  it("fills the empty fields and marks them", async () => {
    const { trip } = await applyLookup({ distanceKm: 50 });

    expect(trip).toMatchObject({
      distanceKm: 50,
      elevationGainM: 2300,
      terrain: "trail",
      tempMinC: 5,
      tempMaxC: 21,
      autoFilled: ["elevationGainM", "terrain", "tempMinC", "tempMaxC"],
    });
  });

  it("gives a section its share of the trail's gain", async () => {
    const { trip } = await applyLookup(
      { distanceKm: 50 },
      { distanceKm: 4000, elevationGainM: 120_000 },
    );

    expect(trip.elevationGainM).toBe(1500);
  });

  it("keeps a zero that the user entered", async () => {
    const { trip } = await applyLookup({ elevationGainM: 0, tempMinC: 0 });

    expect(trip).toMatchObject({ elevationGainM: 0, tempMinC: 0 });
  });

  it("does not mark a field that the trail lacks", async () => {
    const { trip } = await applyLookup({}, { tempMinC: null, tempMaxC: null });

    expect(trip.autoFilled).toEqual(["distanceKm", "elevationGainM", "terrain"]);
  });

  it("keeps the marks of an earlier lookup", async () => {
    const { trip } = await applyLookup({ terrain: "trail", autoFilled: ["terrain"] });

    expect(trip.autoFilled).toContain("terrain");
  });

  it.each([
    { tempMinC: 25, tempMaxC: null },
    { tempMinC: null, tempMaxC: 0 },
  ])("does not put the low above the high of %j", async (temperatures) => {
    const { trip } = await applyLookup(temperatures);

    expect(trip).toMatchObject({ ...temperatures, distanceKm: 67 });
  });

  it.each([
    { trailName: "John Muir Trail" },
    { trailName: null },
    { startDate: "2027-06-30" },
    { endDate: "2027-07-04" },
    { deleted: true },
  ])("discards the response after the change %j", async (changes) => {
    const { result, initialTrip, trip } = await applyLookup(changes);

    expect(result).toBeNull();
    expect(trip).toEqual(initialTrip);
  });
});
