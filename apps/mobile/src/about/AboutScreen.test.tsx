import { pressControl, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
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

  it("reports a link that cannot be opened", async () => {
    openBrowserAsync.mockRejectedValueOnce(new Error("No matching browser activity found"));
    await renderApp({ path: "/about" });

    await pressControl("link", "Terms of use");

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  });
});
