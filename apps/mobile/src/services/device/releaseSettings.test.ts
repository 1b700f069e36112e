import createReleaseConfig from "../../../app.config";

// Jest transpiles the config's imports itself.
jest.mock("tsx/cjs", () => ({}));

const API_URL = "https://tareline.example.com";

function createConfig(environment) {
  jest.replaceProperty(process, "env", environment);
  return createReleaseConfig();
}

afterEach(() => jest.restoreAllMocks());

describe("the release config", () => {
  it.each([undefined, "", "http://tareline.example.com"])("refuses the API URL %p", (apiUrl) => {
    expect(() => createConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow("EXPO_PUBLIC_API_URL");
  });

  it("removes the API URL's trailing slash", () => {
    expect(createConfig({ EXPO_PUBLIC_API_URL: `${API_URL}/` }).extra.apiUrl).toBe(API_URL);
  });

  it("embeds every setting", () => {
    const config = createConfig({
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_APPLE_SIGN_IN: "true",
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios-client",
      EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "android-client",
      EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.test/1",
    });

    expect(config.extra).toEqual({
      apiUrl: API_URL,
      hasAppleSignIn: true,
      googleIosClientId: "ios-client",
      googleAndroidClientId: "android-client",
      sentryDsn: "https://key@sentry.test/1",
    });
  });

  it("omits Sentry's plugin without a DSN", () => {
    const { plugins } = createConfig({ EXPO_PUBLIC_API_URL: API_URL });

    expect(plugins).not.toContain("@sentry/react-native/expo");
  });
});
