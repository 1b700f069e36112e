import { join } from "node:path";
import { buildUserSettings } from "@tareline/core/test";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { I18nextProvider } from "react-i18next";
import { i18n } from "@/i18n";
import { ServicesContext } from "@/services/ServicesContext";
import { installMemoryApi, SESSION } from "./memoryApi";
import { createTestServices } from "./testServices";

/** Advances the fake clock. The default covers the search debounce and the sync after an edit. */
export async function advanceTime(durationMs = 1000) {
  // React renders when `act` ends, so pending renders go first, and start their timers in time.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake clock past the next periodic sync, which pulls other devices' edits. */
export function advanceToNextSync() {
  return advanceTime(20_000);
}

/**
 * Renders the app's real routes against the in-memory API, which holds `records`, and opens `path`
 * after the first sync. A null `unitPref` gives an account that has not chosen its units.
 */
export async function renderApp({
  records = [],
  path,
  unitPref = "metric",
  isSignedIn = true,
  isPro = false,
  routes = {},
  services: serviceOverrides,
} = {}) {
  const settings = unitPref ? [buildUserSettings(SESSION.user.id, { unitPref })] : [];
  const memoryApi = installMemoryApi([...settings, ...records]);
  memoryApi.isPro = isPro;
  Object.assign(memoryApi.routes, routes);
  const services = createTestServices(serviceOverrides);
  if (isSignedIn) await services.tokenStorage.writeValue(JSON.stringify(SESSION));

  renderRouter(join(__dirname, "../app"), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ServicesContext>
    ),
  });
  await advanceTime();
  if (path) await openPath(path);
  return { memoryApi, services };
}

export async function openPath(path) {
  act(() => router.push(path));
  await advanceTime();
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime();
}

/** Taps `firstName`, then 100 ms later and at the same position `secondName`. */
export async function doubleTapButtons(firstName, secondName) {
  for (const name of [firstName, secondName]) {
    const nativeEvent = { pageX: 200, pageY: 400, timestamp: Date.now() };
    fireEvent.press(screen.getByRole("button", { name }), { nativeEvent });
    await advanceTime(100);
  }
  await advanceTime();
}
