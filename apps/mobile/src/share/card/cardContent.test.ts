import { buildGearItem, buildTrip } from "@tareline/core/test";
import { buildLine } from "@test/packLines";
import { buildCardContent } from "./cardContent";

describe("buildCardContent", () => {
  it("shows the duration in place of the dates", () => {
    const content = buildCardContent(buildTrip({ distanceKm: 66 }), [], "imperial");

    expect(content.eyebrow).toBe("3 days · 41 mi");
  });

  it("scales the bars to the heaviest category", () => {
    const lines = [
      buildLine(buildGearItem({ category: "shelter", weightGrams: 500 })),
      buildLine(buildGearItem({ category: "food", weightGrams: 2000 })),
    ];

    expect(buildCardContent(buildTrip(), lines, "metric").bars).toMatchObject([
      { label: "Food", weight: "2.00 kg", fraction: 1 },
      { label: "Shelter", weight: "500 g", fraction: 0.25 },
    ]);
  });

  it("gives a pack of 0 g bars of length 0", () => {
    const lines = [buildLine(buildGearItem({ weightGrams: 0 }))];

    expect(buildCardContent(buildTrip(), lines, "metric").bars).toMatchObject([{ fraction: 0 }]);
  });
});
