import { applicationId } from "expo-application";
import { Platform } from "react-native";
import { buildOAuthRedirectUri } from "../../oauthRedirect";
import type { IdentityProvider } from "../../types";
import type { ReleaseSettings } from "../releaseSettings";
import { createAppleProvider } from "./appleProvider";
import { createGoogleProvider } from "./googleProvider";

/** Returns the providers that `settings` configures for this platform. */
export function createIdentityProviders(settings: Partial<ReleaseSettings>): IdentityProvider[] {
  const isIos = Platform.OS === "ios";
  const googleClientId = isIos ? settings.googleIosClientId : settings.googleAndroidClientId;
  const providers: IdentityProvider[] = [];
  if (isIos && settings.hasAppleSignIn) providers.push(createAppleProvider());
  if (googleClientId && applicationId) {
    providers.push(createGoogleProvider(googleClientId, buildOAuthRedirectUri(applicationId)));
  }
  return providers;
}
