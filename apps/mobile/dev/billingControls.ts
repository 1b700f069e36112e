import { DevSettings, Platform } from "react-native";
import { FAKE_BILLING_MODES, type FakeBilling } from "./fakeBilling";

const DELAY_OPTIONS_MS = [0, 5000];

/** Exposes `fakeBilling` as a global for the debugger's console, and in a phone's developer menu. */
export function registerBillingControls(fakeBilling: FakeBilling): void {
  Object.assign(globalThis, { fakeBilling });
  if (Platform.OS === "web") return;

  for (const mode of FAKE_BILLING_MODES)
    DevSettings.addMenuItem(`Billing: ${mode}`, () => fakeBilling.setMode(mode));
  for (const delayMs of DELAY_OPTIONS_MS)
    DevSettings.addMenuItem(`Billing: delay ${delayMs} ms`, () => fakeBilling.setDelay(delayMs));
  DevSettings.addMenuItem("Billing: expire subscription and reload", async () => {
    await fakeBilling.expireSubscription();
    DevSettings.reload();
  });
}
