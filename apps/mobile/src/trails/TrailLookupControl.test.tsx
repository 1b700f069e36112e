import { buildTrip } from "@tareline/core/test";
import { throwErrorResponse } from "@test/memoryApi";
import { advanceTime, fillFields, pressButton, renderApp } from "@test/renderApp";
import { buildTrailDetail } from "@test/trails";
import { screen } from "@testing-library/react-native";

function renderTrip(tripOverrides = {}, handleLookup = () => buildTrailDetail()) {
  const trip = buildTrip({ trailName: "rae lakes", ...tripOverrides });
  return renderApp({
    records: [trip],
    path: `/trips/${trip.id}`,
    routes: { "GET /trail": handleLookup },
  });
}

/** Starts a lookup and opens the trip form. The response arrives when `sendResponse` is called. */
async function editDuringLookup() {
  let resolveLookup: (trail: unknown) => void;
  const response = new Promise((resolve) => {
    resolveLookup = resolve;
  });
  const { memoryApi } = await renderTrip({}, () => response);
  await pressButton("Look up trail");
  await pressButton("Edit trip");

  async function sendResponse() {
    resolveLookup(buildTrailDetail());
    await advanceTime();
  }

  return { memoryApi, sendResponse };
}

describe("Look up trail", () => {
  it("names the trail and region that matched", async () => {
    await renderTrip();

    await pressButton("Look up trail");

    expect(screen.getByText("Matched Rae Lakes Loop")).toBeOnTheScreen();
    expect(screen.getByText("California · US")).toBeOnTheScreen();
  });

  it("names the fields that the trail lacks", async () => {
    await renderTrip({}, () => buildTrailDetail({ elevationGainM: null, terrain: null }));

    await pressButton("Look up trail");

    expect(
      screen.getByText("Not known for this trail: elevation gain, terrain."),
    ).toBeOnTheScreen();
  });

  it("reports a rough estimate", async () => {
    await renderTrip({}, () => buildTrailDetail({ isRoughEstimate: true }));

    await pressButton("Look up trail");

    expect(screen.getByText(/figures are rough estimates/)).toBeOnTheScreen();
  });

  it("reports a name that matches no trail", async () => {
    await renderTrip({}, () => throwErrorResponse("not_found"));

    await pressButton("Look up trail");

    expect(screen.getByText("Trail not found — enter details yourself")).toBeOnTheScreen();
  });

  it("reports that it needs a connection", async () => {
    const { memoryApi } = await renderTrip();
    memoryApi.isReachable = false;

    await pressButton("Look up trail");

    expect(screen.getByText(/Trail lookup needs a connection/)).toBeOnTheScreen();
  });

  it("removes the result when the trail name changes", async () => {
    await renderTrip();
    await pressButton("Look up trail");

    await pressButton("Edit trip");
    await fillFields({ "Trail name": "John Muir Trail" });
    await pressButton("Save");

    expect(screen.queryByText("Matched Rae Lakes Loop")).not.toBeOnTheScreen();
  });

  it("keeps a value saved while the request is in flight", async () => {
    const { memoryApi, sendResponse } = await editDuringLookup();
    await fillFields({ "Distance (km)": "50" });
    await pressButton("Save");

    await sendResponse();

    expect(memoryApi.listRecords("trip")).toMatchObject([{ distanceKm: 50, elevationGainM: 2300 }]);
  });

  it("clears a high that arrived while the user typed a low above it", async () => {
    const { memoryApi, sendResponse } = await editDuringLookup();
    await fillFields({ "Low temperature (°C)": "25" });
    await sendResponse();

    await pressButton("Save");

    expect(memoryApi.listRecords("trip")).toMatchObject([
      { distanceKm: 67, tempMinC: 25, tempMaxC: null },
    ]);
  });
});

describe("the daily distance warning", () => {
  it("is absent at 80 km a day", async () => {
    await renderTrip({ distanceKm: 240 });

    expect(screen.queryByText(/km a day/)).not.toBeOnTheScreen();
  });

  it("appears above 80 km a day", async () => {
    await renderTrip({ distanceKm: 243 });

    expect(screen.getByText(/That’s 81 km a day/)).toBeOnTheScreen();
  });
});

describe("trail name suggestions", () => {
  it("saves the chosen suggestion", async () => {
    const { memoryApi } = await renderTrip({ trailName: null });
    memoryApi.routes["GET /trails"] = () => ({ trails: [buildTrailDetail()] });
    await pressButton("Choose a trail to look up");
    await fillFields({ "Trail name": "rae" });
    await advanceTime();

    await pressButton(/Rae Lakes Loop/);
    await pressButton("Save");

    expect(memoryApi.listRecords("trip")).toMatchObject([{ trailName: "Rae Lakes Loop" }]);
  });

  it("requests none for a name that is already saved", async () => {
    const { memoryApi } = await renderTrip();
    memoryApi.routes["GET /trails"] = jest.fn();

    await pressButton("Edit trip");
    await advanceTime();

    expect(memoryApi.routes["GET /trails"]).not.toHaveBeenCalled();
  });

  it("reports a failed request", async () => {
    const { memoryApi } = await renderApp({ path: "/trips/new" });
    memoryApi.isReachable = false;

    await fillFields({ "Trail name": "rae" });
    await advanceTime();

    expect(screen.getByText(/Can’t load suggestions/)).toBeOnTheScreen();
  });
});
