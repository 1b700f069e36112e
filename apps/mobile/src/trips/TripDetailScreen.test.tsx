import { buildPack, buildTrip } from "@tareline/core/test";
import { fillFields, pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const trip = buildTrip({ name: "Sierra loop", tempMinC: -5, tempMaxC: 20 });
const path = `/trips/${trip.id}`;

describe("Trip Detail", () => {
  it("shows temperatures in the user's units", async () => {
    await renderApp({ records: [trip], path, unitPref: "imperial" });

    expect(screen.getByText("23 to 68 °F")).toBeOnTheScreen();
  });

  it("opens a new pack in the editor", async () => {
    await renderApp({ records: [trip], path });

    await pressButton("Add pack");
    await pressButton("Create pack");

    expect(screen.getByText("Nothing packed yet")).toBeOnTheScreen();
  });
});

describe("the trip form", () => {
  it("stores miles as kilometres", async () => {
    const { memoryApi } = await renderApp({ path: "/trips/new", unitPref: "imperial" });

    await fillFields({ "Trip name": "Coast", "Distance (mi)": "10" });
    await pressButton("Save");

    expect(memoryApi.listRecords("trip")).toMatchObject([{ distanceKm: 16.0934 }]);
  });

  it("refuses a low temperature above the high", async () => {
    await renderApp({ records: [trip], path: `${path}/edit` });

    await fillFields({ "Low temperature (°C)": "21" });
    await pressButton("Save");

    expect(screen.getByText("The low can’t be above the high")).toBeOnTheScreen();
  });

  it("returns to Trips after a deletion", async () => {
    await renderApp({ records: [trip, buildPack(trip)], path: "/trips" });
    await pressButton(/Sierra loop/);
    await pressButton("Edit trip");

    await pressButton("Delete trip");
    await pressButton("Delete trip");

    expect(screen.getByText("No trips yet")).toBeOnTheScreen();
  });
});
