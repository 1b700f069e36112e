import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { i18n } from "@/i18n";
import type { IdentityProvider } from "../../types";
import { createNonce } from "./nonce";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export function createAppleProvider(): IdentityProvider {
  return {
    id: "apple",
    buttonLabel: i18n.t("auth.continueWithApple"),
    icon: "apple",

    async requestIdToken() {
      const { nonce, nonceDigest } = await createNonce();
      try {
        const { identityToken } = await signInAsync({
          requestedScopes: [AppleAuthenticationScope.EMAIL],
          nonce: nonceDigest,
        });
        if (!identityToken) throw new Error("Apple's credential has no identityToken");
        return { idToken: identityToken, nonce };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}
