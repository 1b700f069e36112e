import { MS_PER_DAY } from "@tareline/core";
import { buildKit } from "@tareline/core/test";
import { createEntitlementRoutes } from "@test/entitlementRoutes";
import { advanceTime, openPath, pressButton, pressControl, renderApp } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { AppState } from "react-native";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(),
}));

function renderSettings(options = {}) {
  return renderApp({ path: "/settings", ...options });
}

async function renderUpgrade(billingMode = "succeed") {
  const { memoryApi, services } = await renderSettings({ routes: createEntitlementRoutes() });
  services.billing.setMode(billingMode);
  await pressButton("Upgrade");
  return { memoryApi, services, billing: services.billing };
}

async function setConnectivity({ memoryApi, services }, isConnected) {
  memoryApi.isReachable = isConnected;
  act(() => services.networkMonitor.emitChange(isConnected));
  await advanceTime();
}

async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });
  await advanceTime();
}

describe("Upgrade", () => {
  it.each([
    ["pack", "You’ve used your 3 free packs."],
    ["kit", "You’ve used your 1 free kit."],
    ["calories", "The calorie calculator is part of Pro."],
    ["unknown", "The free plan holds 3 packs and 1 kit."],
  ])("explains the reason %s", async (reason, expectedText) => {
    await renderApp({ path: `/upgrade?reason=${reason}` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("returns to the previous screen after a purchase", async () => {
    await renderUpgrade();

    await pressButton("Subscribe");

    expect(screen).toHavePathname("/settings");
    expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  });

  it("purchases the selected offer once for two presses", async () => {
    const { billing } = await renderUpgrade();
    jest.spyOn(billing, "purchase");
    billing.setDelay(5000);

    await pressControl("radio", /Monthly/);
    await pressButton("Subscribe");
    await pressButton("Subscribe");

    expect(billing.purchase.mock.calls).toEqual([["pro-monthly"]]);
  });

  it("closes no other screen when a purchase completes after Close", async () => {
    const { billing } = await renderUpgrade();
    billing.setDelay(5000);
    await pressButton("Subscribe");
    await pressButton("Close");
    await pressButton("Hiker profiles");

    await advanceTime(5000);

    expect(screen).toHavePathname("/profiles");
  });

  it.each([
    ["Subscribe", "fail", /couldn’t complete the purchase/],
    ["Subscribe", "cancel", /Purchase cancelled/],
    ["Restore purchase", "fail", /couldn’t look up your purchases/],
    ["Restore purchase", "succeed", /No purchase to restore/],
  ])(
    "stays open with a message after %s in billing mode %s",
    async (button, mode, expectedText) => {
      await renderUpgrade(mode);

      await pressButton(button);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("restores a purchase", async () => {
    const { billing } = await renderUpgrade();
    await billing.purchase("pro-yearly");

    await pressButton("Restore purchase");

    expect(screen.getByText("Welcome to Tareline Pro")).toBeOnTheScreen();
  });

  it("activates a purchase whose receipt could not be posted", async () => {
    const { memoryApi } = await renderUpgrade();
    memoryApi.isReachable = false;
    await pressButton("Subscribe");
    memoryApi.isReachable = true;

    await pressButton("Activate Pro");

    expect(screen.getByText("Welcome to Tareline Pro")).toBeOnTheScreen();
  });

  it("reports a store without offers", async () => {
    await renderUpgrade("noOffers");

    expect(screen.getByText("Subscriptions aren’t available yet.")).toBeOnTheScreen();
  });

  it("loads the offers again after a failure", async () => {
    const { billing } = await renderUpgrade("unreachable");
    billing.setMode("succeed");

    await pressButton("Try again");

    expect(screen.getByText("$19.99")).toBeOnTheScreen();
  });

  it("offers no purchase offline", async () => {
    await setConnectivity(await renderUpgrade(), false);

    expect(screen.getByText("Upgrading needs a connection.")).toBeOnTheScreen();
    expect(screen.queryByText("Subscribe")).toBeNull();
  });

  it("offers no purchase to a user who subscribed on another device", async () => {
    const { memoryApi } = await renderSettings();
    memoryApi.isPro = true;

    await pressButton("Upgrade");

    expect(screen.getByText("You have Pro")).toBeOnTheScreen();
    expect(screen.queryByText("Subscribe")).toBeNull();
  });

  it.each([
    ["Terms", "https://api.test/terms"],
    ["Privacy", "https://api.test/privacy"],
  ])("opens %s in the browser", async (link, expectedUrl) => {
    await renderUpgrade();

    await pressControl("link", link);

    expect(openBrowserAsync).toHaveBeenLastCalledWith(expectedUrl);
  });
});

describe("the plan card", () => {
  it("shows the free tier's usage", async () => {
    await renderSettings({ records: [buildKit()] });

    expect(screen.getByText("0 of 3 packs · 1 of 1 kit")).toBeOnTheScreen();
  });

  it("shows a tier change after reconnection", async () => {
    const app = await renderSettings();
    await setConnectivity(app, false);
    app.memoryApi.isPro = true;

    await setConnectivity(app, true);

    expect(screen.getByText("Tareline Pro")).toBeOnTheScreen();
  });

  it("shows a tier change on return to the foreground", async () => {
    AppState.addEventListener.mockClear();
    const { memoryApi } = await renderSettings();
    await setAppState("background");
    memoryApi.isPro = true;

    await setAppState("active");

    expect(screen.getByText("Tareline Pro")).toBeOnTheScreen();
  });

  it("asks for a connection 8 days after the last check", async () => {
    await setConnectivity(await renderApp({ isPro: true }), false);
    jest.setSystemTime(Date.now() + 8 * MS_PER_DAY);

    await openPath("/settings");

    expect(screen.getByText("Connect to confirm that you still have Pro")).toBeOnTheScreen();
  });
});
