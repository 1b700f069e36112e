import { randomUUID } from "node:crypto";
import {
  createLocalJWKSet,
  createRemoteJWKSet,
  customFetch,
  exportJWK,
  generateKeyPair,
  SignJWT,
} from "jose";
import request from "supertest";
import { describe, expect } from "vitest";
import { createApp } from "../src/app";
import { computeSha256 } from "../src/lib/hash";
import { createIdentityVerifiers, createOpenIdVerifier } from "../src/lib/identityVerifiers";
import { generateEmail, it } from "./support/fixtures";
import { buildTestDependencies } from "./support/testDependencies";

const providerKeys = await generateKeyPair("RS256");
const providerOptions = { issuers: ["https://issuer.test"], clientIds: ["app.tareline"] };
const verifier = createOpenIdVerifier({
  ...providerOptions,
  keySet: createLocalJWKSet({ keys: [await exportJWK(providerKeys.publicKey)] }),
});

function signIdToken(claims, privateKey = providerKeys.privateKey) {
  return new SignJWT({
    iss: "https://issuer.test",
    aud: "app.tareline",
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    nonce: computeSha256("nonce-1"),
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256" })
    .sign(privateKey);
}

async function signInWithClaims(db, claims, privateKey) {
  const idToken = await signIdToken(claims, privateKey);
  const app = createApp(
    buildTestDependencies(db, { identityVerifiers: new Map([["apple", verifier]]) }),
  );
  return request(app).post("/auth/social").send({ provider: "apple", idToken, nonce: "nonce-1" });
}

describe("POST /auth/social", () => {
  it.for([true, "true"])(
    "links to an account when email_verified is %j",
    async (isVerified, { db, client }) => {
      const response = await signInWithClaims(db, {
        email: client.user.email,
        email_verified: isVerified,
      });

      expect(response.body.user.id).toBe(client.user.id);
    },
  );

  it.for([false, "false"])(
    "creates a separate account when email_verified is %j",
    async (isVerified, { db, client }) => {
      const response = await signInWithClaims(db, {
        email: client.user.email,
        email_verified: isVerified,
      });

      expect(response.body.user).toEqual({
        id: expect.not.stringMatching(client.user.id),
        email: null,
      });
    },
  );

  it("returns the same account after the identity's email changes", async ({ db }) => {
    const claims = { sub: "subject-1", email_verified: true };
    const first = await signInWithClaims(db, { ...claims, email: generateEmail() });

    const second = await signInWithClaims(db, { ...claims, email: generateEmail() });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it.for([
    ["another issuer", { iss: "https://other.test" }],
    ["another audience", { aud: "app.other" }],
    ["a past expiry", { exp: 1 }],
    ["no expiry", { exp: undefined }],
    ["another nonce", { nonce: computeSha256("nonce-2") }],
    ["an unhashed nonce", { nonce: "nonce-1" }],
  ])("rejects a token with %s", async ([_description, claims], { db }) => {
    const response = await signInWithClaims(db, claims);

    expect(response.body.error.code).toBe("invalid_identity");
  });

  it("rejects a token signed with another key", async ({ db }) => {
    const { privateKey } = await generateKeyPair("RS256");

    const response = await signInWithClaims(db, {}, privateKey);

    expect(response.body.error.code).toBe("invalid_identity");
  });

  it("rejects a provider that is not configured", async ({ app }) => {
    const response = await request(app)
      .post("/auth/social")
      .send({ provider: "google", idToken: "token", nonce: "nonce" });

    expect(response.body.error.message).toBe('provider "google" is not configured');
  });
});

describe("createOpenIdVerifier", () => {
  it("throws when the provider's key set is unavailable", async () => {
    const keySet = createRemoteJWKSet(new URL("https://issuer.test/keys"), {
      [customFetch]: async () => new Response(null, { status: 503 }),
    });
    const { verifyIdToken } = createOpenIdVerifier({ ...providerOptions, keySet });

    await expect(verifyIdToken(await signIdToken(), "nonce-1")).rejects.toThrow("Expected 200 OK");
  });
});

describe("createIdentityVerifiers", () => {
  it("includes only the providers that have a client id", () => {
    const verifiers = createIdentityVerifiers({ apple: ["app.tareline"], google: [] });

    expect([...verifiers.keys()]).toEqual(["apple"]);
  });
});
