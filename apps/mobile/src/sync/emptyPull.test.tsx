import { buildGearItem } from "@tareline/core/test";
import { advanceToNextSync, renderApp } from "@test/renderApp";
import { Text } from "@/components/Text";

jest.mock("@/components/Text", () => ({
  Text: jest.fn(jest.requireActual("@/components/Text").Text),
}));

it("a pull without changes renders no text", async () => {
  await renderApp({ records: [buildGearItem()] });
  const initialRenderCount = Text.mock.calls.length;

  await advanceToNextSync();

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(Text).toHaveBeenCalledTimes(initialRenderCount);
});
