import { buildKit } from "@tareline/core/test";
import { fillFields, pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

describe("Kits", () => {
  it("creates a kit with the entered name", async () => {
    const { memoryApi } = await renderApp({ path: "/kits" });
    await pressButton("New kit");

    await fillFields({ Name: "Rain kit" });
    await pressButton("Create kit");

    expect(memoryApi.listRecords("kit")).toMatchObject([{ name: "Rain kit" }]);
  });

  it("opens Upgrade for a second kit on the free tier", async () => {
    await renderApp({ records: [buildKit()], path: "/kits" });

    await pressButton("New kit");

    expect(screen).toHavePathname("/upgrade");
  });

  it("creates a second kit on the paid tier", async () => {
    const { memoryApi } = await renderApp({ records: [buildKit()], path: "/kits", isPro: true });

    await pressButton("New kit");
    await pressButton("Create kit");

    expect(memoryApi.listRecords("kit")).toHaveLength(2);
  });
});
