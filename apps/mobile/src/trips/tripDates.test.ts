import { formatDateRange } from "./tripDates";

describe("formatDateRange", () => {
  it.each([
    ["2027-08-14", "2027-08-14", "Aug 14"],
    ["2027-08-14", "2027-08-17", "Aug 14 – 17"],
    ["2027-08-30", "2027-09-02", "Aug 30 – Sep 2"],
    ["2026-05-22", "2026-05-23", "May 22 – 23, 2026"],
    ["2027-12-30", "2028-01-02", "Dec 30, 2027 – Jan 2, 2028"],
  ])("formats %s to %s as %s", (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate }, "2027-01-10")).toBe(expectedText);
  });
});
