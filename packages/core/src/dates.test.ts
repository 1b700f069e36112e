import { describe, expect, it } from "vitest";
import { countTripDays } from "./dates";

describe("countTripDays", () => {
  it("counts a trip that starts and ends on one date as 1 day", () => {
    expect(countTripDays("2027-07-01", "2027-07-01")).toBe(1);
  });

  it("counts whole days across a daylight saving change", () => {
    expect(countTripDays("2027-03-13", "2027-03-15")).toBe(3);
  });
});
