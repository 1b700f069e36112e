import { describe, expect, it } from "vitest";
import { parseWeight } from "./weightParser";

describe("parseWeight", () => {
  it.each([
    ["1.5", 1.5],
    ["1,5", 1.5],
    [".5", 0.5],
    ["1,200", 1200],
    ["1 200 g", 1200],
    ["1.2 kg", 1200],
    ["1,250 kg", 1250],
    ["1 lb 4 oz", 566.99],
    ["1 lb. 4 oz.", 566.99],
    ["1 lb, 4 oz", 566.99],
    ["1lb,4oz", 566.99],
    [" 2 Ounces ", 56.699],
  ])("reads %j as %d g", (text, expectedGrams) => {
    expect(parseWeight(text, "g")).toBe(expectedGrams);
  });

  it("reads a bare number in the default unit", () => {
    expect(parseWeight("2", "oz")).toBe(56.699);
  });

  it.each(["", "light", "-5", "1.2.3", "3 stone", "4 oz 1 lb", "1 lb 4", "1e3", "kg"])(
    "rejects %j",
    (text) => {
      expect(parseWeight(text, "g")).toBeNull();
    },
  );
});
