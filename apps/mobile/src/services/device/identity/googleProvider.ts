import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { i18n } from "@/i18n";
import type { IdentityProvider } from "../../types";
import { createNonce } from "./nonce";

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** Opens Google's page in the system browser. Resolves to null if the user cancels or declines. */
async function requestAuthorizationCode(request: AuthRequest): Promise<string | null> {
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success") return null;
  if (!result.params.code) throw new Error("Google's redirect has no code parameter");
  return result.params.code;
}

async function exchangeCodeForIdToken(request: AuthRequest, code: string): Promise<string> {
  const { clientId, redirectUri, codeVerifier = "" } = request;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token");
  return idToken;
}

/** Signs in by the authorization code flow with PKCE, which needs no client secret. */
export function createGoogleProvider(clientId: string, redirectUri: string): IdentityProvider {
  return {
    id: "google",
    buttonLabel: i18n.t("auth.continueWithGoogle"),
    icon: "google",

    async requestIdToken() {
      const { nonce, nonceDigest } = await createNonce();
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email"],
        prompt: Prompt.SelectAccount,
        usePKCE: true,
        extraParams: { nonce: nonceDigest },
      });
      const code = await requestAuthorizationCode(request);
      if (code === null) return null;
      return { idToken: await exchangeCodeForIdToken(request, code), nonce };
    },
  };
}
