import { buildTrip } from "@tareline/core/test";
import { buildCardContent } from "./cardContent";

function buildLine(category, weightGrams) {
  return { category, weightGrams, qty: 1, worn: false, wornQty: null, consumable: false };
}

describe("buildCardContent", () => {
  it("shows the duration in place of the dates", () => {
    const content = buildCardContent(buildTrip({ distanceKm: 66 }), [], "imperial");

    expect(content.eyebrow).toBe("3 days · 41 mi");
  });

  it("scales the bars to the heaviest category", () => {
    const lines = [buildLine("shelter", 500), buildLine("food", 2000)];

    expect(buildCardContent(buildTrip(), lines, "metric").bars).toMatchObject([
      { label: "Food", weight: "2.00 kg", fraction: 1 },
      { label: "Shelter", weight: "500 g", fraction: 0.25 },
    ]);
  });

  it("gives a pack of 0 g bars of length 0", () => {
    const { bars } = buildCardContent(buildTrip(), [buildLine("other", 0)], "metric");

    expect(bars).toMatchObject([{ fraction: 0 }]);
  });
});
