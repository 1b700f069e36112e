import { createRemoteJWKSet, errors, type JWTPayload, type JWTVerifyGetKey, jwtVerify } from "jose";
import { computeSha256 } from "./hash";

export interface VerifiedIdentity {
  subject: string;
  /** Null unless the provider asserts that the user controls the address. */
  verifiedEmail: string | null;
}

export interface IdentityVerifier {
  /** Returns the identity in `idToken`, or null if the token or `nonce` is invalid. */
  verifyIdToken(idToken: string, nonce: string): Promise<VerifiedIdentity | null>;
}

/** Verifiers by provider id. */
export type IdentityVerifiers = ReadonlyMap<string, IdentityVerifier>;

/** jose's codes for a failure to load a key set, which is an outage and not an invalid token. */
const KEY_SET_ERROR_CODES = new Set([
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
]);

interface OpenIdOptions {
  issuers: string[];
  clientIds: string[];
  keySet: JWTVerifyGetKey;
}

/**
 * Verifies OpenID Connect ID tokens. The app gives the provider the SHA-256 digest of `nonce` and
 * gives this server `nonce` itself, so an intercepted ID token is not sufficient to sign in.
 */
export function createOpenIdVerifier({
  issuers,
  clientIds,
  keySet,
}: OpenIdOptions): IdentityVerifier {
  return {
    async verifyIdToken(idToken, nonce) {
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ["RS256"],
          issuer: issuers,
          audience: clientIds,
          requiredClaims: ["exp"],
        });
        if (!payload.sub || payload.nonce !== computeSha256(nonce)) return null;
        return { subject: payload.sub, verifiedEmail: getVerifiedEmail(payload) };
      } catch (error) {
        if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.has(error.code)) return null;
        throw error;
      }
    },
  };
}

function getVerifiedEmail(payload: JWTPayload): string | null {
  // Apple sends `email_verified` as either a boolean or a string.
  const isVerified = payload.email_verified === true || payload.email_verified === "true";
  return isVerified && typeof payload.email === "string" ? payload.email.toLowerCase() : null;
}

/** Returns a verifier for each provider that has at least one client id. */
export function createIdentityVerifiers(clientIds: {
  apple: string[];
  google: string[];
}): IdentityVerifiers {
  const providers = [
    {
      id: "apple",
      clientIds: clientIds.apple,
      issuers: ["https://appleid.apple.com"],
      keySet: createRemoteJWKSet(new URL("https://appleid.apple.com/auth/keys")),
    },
    {
      id: "google",
      clientIds: clientIds.google,
      issuers: ["https://accounts.google.com", "accounts.google.com"],
      keySet: createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs")),
    },
  ];
  return new Map(
    providers
      .filter((provider) => provider.clientIds.length > 0)
      .map((provider) => [provider.id, createOpenIdVerifier(provider)]),
  );
}
