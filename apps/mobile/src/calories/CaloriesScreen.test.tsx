import {
  buildGearItem,
  buildHikerProfile,
  buildPack,
  buildPackItem,
  buildTrip,
} from "@tareline/core/test";
import { pressButton, pressControl, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const TRAIL = { distanceKm: 60, elevationGainM: 2400, terrain: "rough", tempMinC: -4, tempMaxC: 6 };

/** Opens the editor of a pack with 10 kg carried and 1.2 kg worn. */
function renderPack({ isPro = true, tripFields = TRAIL, profileFields, packFields } = {}) {
  const profile = buildHikerProfile({ bodyType: "lean", ...profileFields });
  const trip = buildTrip(tripFields);
  const pack = buildPack(trip, { profileId: profile.id, ...packFields });
  const carriedItem = buildGearItem({ weightGrams: 10_000 });
  const wornItem = buildGearItem();
  const lines = [buildPackItem(pack, carriedItem), buildPackItem(pack, wornItem, { worn: true })];
  const records = [profile, trip, pack, carriedItem, wornItem, ...lines];
  return renderApp({ isPro, records, path: `/packs/${pack.id}` });
}

async function renderCalories(options) {
  await renderPack(options);
  await pressButton(/^Calories/);
}

describe("the Pack Editor", () => {
  it("shows the daily calories for the pack weight, which excludes worn items", async () => {
    await renderPack();

    expect(screen.getByText("4,484 kcal/day")).toBeOnTheScreen();
  });

  it("shows no calories on the free tier", async () => {
    await renderPack({ isPro: false });

    expect(screen.getByRole("button", { name: "Calories · Alex · Pro" })).not.toHaveTextContent(
      /kcal/,
    );
  });

  it("assigns a profile on the free tier", async () => {
    const { memoryApi } = await renderPack({ isPro: false, packFields: { profileId: null } });

    await pressButton("Profile");
    await pressControl("radio", /Alex/);

    const [profile] = memoryApi.listRecords("hikerProfile");
    expect(memoryApi.listRecords("pack")).toMatchObject([{ profileId: profile.id }]);
  });
});

describe("Calories", () => {
  it("shows the total for the trip", async () => {
    await renderCalories();

    expect(screen.getByLabelText("Whole trip, 13,452 kcal")).toBeOnTheScreen();
  });

  it("names the assumption for each missing trip field only", async () => {
    await renderCalories({ tripFields: { distanceKm: 60, elevationGainM: 0, tempMinC: -4 } });

    expect(
      screen.getByText("No terrain set: assumed trail. No temperature range set: assumed mild."),
    ).toBeOnTheScreen();
  });

  it.each([
    ["the distance is missing", { tripFields: {} }],
    ["the profile is deleted", { profileFields: { deleted: true } }],
  ])("asks for the inputs when %s", async (_description, options) => {
    await renderCalories(options);

    expect(screen.getByText("Add distance and a profile")).toBeOnTheScreen();
  });

  it("warns of a distance above 80 km a day", async () => {
    await renderCalories({ tripFields: { ...TRAIL, distanceKm: 300 } });

    expect(screen.getByRole("alert")).toHaveTextContent(/100 km/);
  });
});
