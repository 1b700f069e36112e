import Constants from "expo-constants";
import { Platform } from "react-native";
import type { IdentityProvider, Services } from "@/services/types";
import { registerBillingControls } from "./billingControls";
import { createFakeBilling } from "./fakeBilling";

const API_PORT = 3000;

const demoIdentityProvider: IdentityProvider = {
  id: "demo",
  buttonLabel: "Continue with demo account",
  icon: "account-outline",
  requestIdToken: async () => ({ idToken: "demo", nonce: "demo" }),
};

/** By default the API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const bundleHost = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}

/** Each platform's services are loaded on demand, because they throw on import on the other. */
async function loadPlatformServices(apiUrl: string): Promise<Omit<Services, "billing">> {
  if (Platform.OS === "web") return (await import("./browser")).createBrowserServices(apiUrl);
  return (await import("@/services/device")).createDeviceServices(apiUrl);
}

export async function loadDevServices(): Promise<Services> {
  const services = await loadPlatformServices(getApiUrl());
  const billing = createFakeBilling(services);
  registerBillingControls(billing);
  return {
    ...services,
    billing,
    identityProviders: [...services.identityProviders, demoIdentityProvider],
  };
}
