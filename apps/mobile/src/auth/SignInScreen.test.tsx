import { buildGearItem } from "@tareline/core/test";
import { SIGN_IN_CODE, throwErrorResponse } from "@test/memoryApi";
import { fillFields, pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

async function requestCode() {
  await fillFields({ "Email address": "alex@example.com" });
  await pressButton("Email me a code");
}

async function signInWithCode(code = SIGN_IN_CODE) {
  await requestCode();
  await fillFields({ "Sign-in code": code });
}

function buildProvider(credential) {
  return {
    id: "apple",
    icon: "apple",
    buttonLabel: "Continue with Apple",
    requestIdToken: async () => credential,
  };
}

describe("Sign in", () => {
  it("leads to a closet that fills without a tap", async () => {
    await renderApp({ isSignedIn: false, records: [buildGearItem({ product: "Tarp" })] });

    await signInWithCode();

    expect(await screen.findByText("Tarp")).toBeOnTheScreen();
  });

  it("asks a new account for its units, with metric selected", async () => {
    await renderApp({ isSignedIn: false, unitPref: null });

    await signInWithCode();

    expect(await screen.findByRole("radio", { name: /Metric/ })).toBeChecked();
  });

  it("accepts a pasted code that contains other characters", async () => {
    await renderApp({ isSignedIn: false });

    await signInWithCode(" 123 456.");

    expect(await screen.findByText("No gear yet")).toBeOnTheScreen();
  });

  it("explains a wrong code", async () => {
    await renderApp({ isSignedIn: false });

    await signInWithCode("000000");

    expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();
  });

  it("accepts a code that is pasted after a wrong one", async () => {
    await renderApp({ isSignedIn: false });
    await signInWithCode("000000");

    await fillFields({ "Sign-in code": `000000${SIGN_IN_CODE}` });

    expect(await screen.findByText("No gear yet")).toBeOnTheScreen();
  });

  it("sends a new code on request", async () => {
    const handleCodeRequest = jest.fn();
    await renderApp({ isSignedIn: false, routes: { "POST /auth/code": handleCodeRequest } });
    await requestCode();

    await pressButton("Send a new code");

    expect(handleCodeRequest).toHaveBeenCalledTimes(2);
  });

  it("explains an unreachable server", async () => {
    const { memoryApi } = await renderApp({ isSignedIn: false });
    memoryApi.isReachable = false;

    await requestCode();

    expect(screen.getByText(/Can’t reach Tareline/)).toBeOnTheScreen();
  });

  it("signs in through an identity provider", async () => {
    const identityProviders = [buildProvider({ idToken: "token", nonce: "nonce" })];
    await renderApp({ isSignedIn: false, services: { identityProviders } });

    await pressButton("Continue with Apple");

    expect(screen.getByText("No gear yet")).toBeOnTheScreen();
  });

  it("shows no error when the user cancels a provider's flow", async () => {
    await renderApp({ isSignedIn: false, services: { identityProviders: [buildProvider(null)] } });

    await pressButton("Continue with Apple");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("returns when the server refuses the token", async () => {
    await renderApp({ routes: { "GET /sync": () => throwErrorResponse("unauthorized") } });

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });
});
