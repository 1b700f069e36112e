import { redirectSystemPath } from "../../app/+native-intent";
import { buildOAuthRedirectUri } from "./oauthRedirect";

const REDIRECT_URL = `${buildOAuthRedirectUri("app.tareline")}?state=state&code=code`;

describe("redirectSystemPath", () => {
  it("keeps the current screen on an OAuth redirect", () => {
    expect(redirectSystemPath({ path: REDIRECT_URL, initial: false })).toBeNull();
  });

  it("opens the first screen when an OAuth redirect starts the app", () => {
    expect(redirectSystemPath({ path: REDIRECT_URL, initial: true })).toBe("/");
  });

  it("passes any other link to the router", () => {
    expect(redirectSystemPath({ path: "tareline://trips", initial: false })).toBe(
      "tareline://trips",
    );
  });
});
