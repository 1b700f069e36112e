import { createMemoryStorage } from "@test/memoryStorage";
import { pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { requireOptionalNativeModule } from "expo";

jest.mock("@/sync/SyncScreen", () => ({
  SyncScreen() {
    throw new Error("Render failed");
  },
}));

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const splashModule = { hide: jest.fn() };
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === "ExpoSplashScreen" ? splashModule : expo.requireOptionalNativeModule(name),
  };
});

const STORAGE_ERROR = new Error("Storage is unreadable");

function renderWithFailedStart() {
  const keyValueStorage = createMemoryStorage();
  jest.spyOn(keyValueStorage, "getAllKeys").mockRejectedValueOnce(STORAGE_ERROR);
  return renderApp({ services: { keyValueStorage } });
}

// React logs every error that a boundary catches.
beforeEach(() => console.error.mockImplementation());

describe("after a failed start", () => {
  it("hides the splash screen", async () => {
    const splashModule = requireOptionalNativeModule("ExpoSplashScreen");
    splashModule.hide.mockClear();

    await renderWithFailedStart();

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(splashModule.hide).toHaveBeenCalled();
  });

  it("opens the closet on a retry", async () => {
    await renderWithFailedStart();

    await pressButton("Try again");

    expect(screen.getByText("No gear yet")).toBeOnTheScreen();
  });
});

describe("after a screen throws", () => {
  it("reports the error once", async () => {
    const { services } = await renderApp({ path: "/sync" });

    expect(services.crashReporter.reportError.mock.calls).toEqual([[new Error("Render failed")]]);
  });

  it("opens the closet on a retry, not the screen that throws", async () => {
    await renderApp({ path: "/sync" });

    await pressButton("Try again");

    expect(screen.getByText("No gear yet")).toBeOnTheScreen();
  });
});
