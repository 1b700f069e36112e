import { buildGearItem } from "@tareline/core/test";
import { formatCost } from "./prices";

describe("formatCost", () => {
  it("sums each currency separately", () => {
    const lines = [
      { gearItem: buildGearItem({ priceCents: 450, currency: "USD" }), qty: 3 },
      { gearItem: buildGearItem({ priceCents: 8000, currency: "EUR" }), qty: 1 },
      { gearItem: buildGearItem({ priceCents: 100_000, currency: "USD" }), qty: 1 },
    ];

    expect(formatCost(lines)).toBe("$1,013.50 + €80");
  });

  it("is null when nothing has a price", () => {
    expect(formatCost([{ gearItem: buildGearItem(), qty: 1 }])).toBeNull();
  });
});
