import { buildRejectingHandler } from "@test/memoryApi";
import { advanceTime, fillFields, openPath, pressButton, renderApp } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";

async function createItem() {
  await openPath("/items/new");
  await fillFields({ Product: "Stove", "Weight (g)": "70" });
  await pressButton("Save");
}

describe("the banner", () => {
  it("appears when the network is lost", async () => {
    const { services } = await renderApp();

    act(() => services.networkMonitor.emitChange(false));

    expect(screen.getByText("Offline — changes will sync")).toBeOnTheScreen();
  });

  it("appears when the server is unreachable", async () => {
    const { memoryApi } = await renderApp();

    memoryApi.isReachable = false;
    await advanceTime(20_000);

    expect(screen.getByText("Offline — changes will sync")).toBeOnTheScreen();
  });

  it("reports a failed write to the device", async () => {
    const { services } = await renderApp();
    jest.spyOn(services.keyValueStorage, "multiSet").mockRejectedValue(new Error("Disk full"));

    await createItem();

    expect(screen.getByText(/Can’t save on this phone/)).toBeOnTheScreen();
  });
});

describe("Sync", () => {
  it("sends the waiting changes on request", async () => {
    const { memoryApi } = await renderApp({ path: "/sync" });
    memoryApi.isReachable = false;
    await createItem();
    await advanceTime(35_000);
    memoryApi.isReachable = true;

    await pressButton("Sync now");

    expect(memoryApi.listRecords("gearItem")).toHaveLength(1);
  });

  it("opens a rejected record for correction", async () => {
    await renderApp({
      path: "/sync",
      routes: { "POST /sync": buildRejectingHandler(() => "invalid") },
    });
    await createItem();

    await pressButton("Open");

    expect(screen.getByLabelText("Product")).toHaveDisplayValue("Stove");
  });

  it("discards a rejected record after a confirmation", async () => {
    await renderApp({
      path: "/sync",
      routes: { "POST /sync": buildRejectingHandler(() => "invalid") },
    });
    await createItem();

    await pressButton("Discard");
    await pressButton("Discard");

    expect(screen.getByText("Up to date")).toBeOnTheScreen();
  });
});
