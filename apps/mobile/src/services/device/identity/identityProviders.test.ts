import { createHash } from "node:crypto";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { createIdentityProviders } from "./identityProviders";

// Only the native modules and the network are mocked, so expo-auth-session's own code runs.
jest.mock("expo-application", () => ({ applicationId: "app.tareline" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => {
  const nodeCrypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    randomUUID: nodeCrypto.randomUUID,
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding = "hex" } = {}) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const SETTINGS = {
  hasAppleSignIn: true,
  googleIosClientId: "ios-client",
  googleAndroidClientId: "android-client",
};

function listButtonLabels(settings) {
  return createIdentityProviders(settings).map((provider) => provider.buttonLabel);
}

function requestIdToken(providerId) {
  const provider = createIdentityProviders(SETTINGS).find(({ id }) => id === providerId);
  return provider.requestIdToken();
}

function computeSha256(text, encoding) {
  return createHash("sha256").update(text).digest(encoding);
}

afterEach(() => jest.restoreAllMocks());

describe("createIdentityProviders", () => {
  it("offers no provider without settings", () => {
    expect(listButtonLabels({})).toEqual([]);
  });

  it("offers Apple and Google on iOS", () => {
    expect(listButtonLabels(SETTINGS)).toEqual(["Continue with Apple", "Continue with Google"]);
  });

  it("offers only Google on Android", () => {
    jest.replaceProperty(Platform, "OS", "android");

    expect(listButtonLabels(SETTINGS)).toEqual(["Continue with Google"]);
  });

  it("omits Google when only the other platform has a client id", () => {
    expect(listButtonLabels({ googleAndroidClientId: "android-client" })).toEqual([]);
  });
});

describe("Apple", () => {
  function rejectSignIn(code) {
    signInAsync.mockRejectedValue(Object.assign(new Error("Authorization failed"), { code }));
  }

  beforeEach(() => signInAsync.mockResolvedValue({ identityToken: "apple-id-token" }));

  it("returns the identity token", async () => {
    expect(await requestIdToken("apple")).toMatchObject({ idToken: "apple-id-token" });
  });

  it("requests the email address with the hex SHA-256 of the returned nonce", async () => {
    const { nonce } = await requestIdToken("apple");

    expect(signInAsync).toHaveBeenLastCalledWith({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: computeSha256(nonce, "hex"),
    });
  });

  it("uses a new nonce for each attempt", async () => {
    const firstCredential = await requestIdToken("apple");
    const secondCredential = await requestIdToken("apple");

    expect(secondCredential.nonce).not.toBe(firstCredential.nonce);
  });

  it("resolves to null when the user cancels", async () => {
    rejectSignIn("ERR_REQUEST_CANCELED");

    expect(await requestIdToken("apple")).toBeNull();
  });

  it("rejects when the request fails", async () => {
    rejectSignIn("ERR_REQUEST_FAILED");

    await expect(requestIdToken("apple")).rejects.toMatchObject({ code: "ERR_REQUEST_FAILED" });
  });
});

describe("Google", () => {
  function mockRedirect(parameters) {
    openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
      const state = new URL(url).searchParams.get("state");
      const query = new URLSearchParams({ state, ...parameters });
      return { type: "success", url: `${redirectUri}?${query}` };
    });
  }

  function mockTokenResponse(body) {
    jest.spyOn(globalThis, "fetch").mockImplementation(async () => Response.json(body));
  }

  function getAuthorizationParameters() {
    return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
  }

  function getTokenParameters() {
    return Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body));
  }

  beforeEach(() => {
    mockRedirect({ code: "4/authorization-code" });
    mockTokenResponse({ access_token: "access-token", id_token: "google-id-token" });
  });

  it("returns the ID token of the code exchange", async () => {
    expect(await requestIdToken("google")).toMatchObject({ idToken: "google-id-token" });
  });

  it("requests a code with the hex SHA-256 of the returned nonce", async () => {
    const { nonce } = await requestIdToken("google");

    expect(getAuthorizationParameters()).toMatchObject({
      response_type: "code",
      scope: "openid email",
      nonce: computeSha256(nonce, "hex"),
    });
  });

  it.each(["ios", "android"])("exchanges the code as the %s client", async (platform) => {
    jest.replaceProperty(Platform, "OS", platform);

    await requestIdToken("google");

    expect(getTokenParameters()).toEqual({
      grant_type: "authorization_code",
      client_id: `${platform}-client`,
      redirect_uri: "app.tareline:/oauthredirect",
      code: "4/authorization-code",
      code_verifier: expect.any(String),
    });
  });

  it("sends the code verifier that matches the code challenge", async () => {
    await requestIdToken("google");

    expect(getAuthorizationParameters()).toMatchObject({
      code_challenge_method: "S256",
      code_challenge: computeSha256(getTokenParameters().code_verifier, "base64url"),
    });
  });

  it.each(["cancel", "dismiss"])("resolves to null on the browser result %s", async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await requestIdToken("google")).toBeNull();
  });

  it("resolves to null when the user declines consent", async () => {
    mockRedirect({ error: "access_denied" });

    expect(await requestIdToken("google")).toBeNull();
  });

  it("rejects a redirect with another request's state", async () => {
    mockRedirect({ code: "4/authorization-code", state: "other-state" });

    await expect(requestIdToken("google")).rejects.toMatchObject({ code: "state_mismatch" });
  });

  it("rejects when the code exchange is refused", async () => {
    mockTokenResponse({ error: "invalid_grant" });

    await expect(requestIdToken("google")).rejects.toMatchObject({ code: "invalid_grant" });
  });
});
