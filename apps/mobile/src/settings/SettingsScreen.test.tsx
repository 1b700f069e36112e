import { buildGearItem } from "@tareline/core/test";
import { pressButton, pressControl, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const path = "/settings";

describe("Settings", () => {
  it("syncs the unit system", async () => {
    const { memoryApi } = await renderApp({ path });

    await pressControl("radio", "Imperial");

    expect(memoryApi.listRecords("userSettings")).toMatchObject([{ unitPref: "imperial" }]);
  });

  it("signs out at once when everything is synced", async () => {
    await renderApp({ path });

    await pressButton("Sign out");

    expect(screen).toHavePathname("/sign-in");
  });

  it("warns of unsynced changes before signing out", async () => {
    const { memoryApi } = await renderApp({ path });
    memoryApi.isReachable = false;
    await pressControl("radio", "Imperial");

    await pressButton("Sign out");

    expect(screen.getByText("1 change hasn’t synced")).toBeOnTheScreen();
  });

  it("deletes the account after a confirmation", async () => {
    const { memoryApi } = await renderApp({ path, records: [buildGearItem()] });

    await pressButton("Delete account");
    await pressButton("Delete everything");

    expect(memoryApi.listRecords("gearItem")).toEqual([]);
  });

  it("explains why the account cannot be deleted offline", async () => {
    const { memoryApi } = await renderApp({ path });
    memoryApi.isReachable = false;

    await pressButton("Delete account");
    await pressButton("Delete everything");

    expect(screen.getByText(/Can’t reach Tareline/)).toBeOnTheScreen();
  });
});
