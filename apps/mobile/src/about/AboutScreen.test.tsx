import { pressControl, renderApp } from "@test/renderApp";
import { openBrowserAsync } from "expo-web-browser";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

describe("About", () => {
  it.each([
    ["Terms of use", "https://api.test/terms"],
    ["Privacy policy", "https://api.test/privacy"],
  ])("opens %s on the configured server", async (title, expectedUrl) => {
    await renderApp({ path: "/about" });

    await pressControl("link", title);

    expect(openBrowserAsync).toHaveBeenLastCalledWith(expectedUrl);
  });
});
