import { isProActive } from "./tier";

const entitlement = { pro: true, expiresAt: null, checkedAt: "2027-07-01T12:00:00.000Z" };

describe("isProActive", () => {
  it("is true 7 days after the last check", () => {
    expect(isProActive(entitlement, Date.parse("2027-07-08T12:00:00.000Z"))).toBe(true);
  });

  it("is false 8 days after the last check", () => {
    expect(isProActive(entitlement, Date.parse("2027-07-09T12:00:00.000Z"))).toBe(false);
  });

  it("is false from expiresAt on", () => {
    const expiresAt = "2027-07-02T12:00:00.000Z";

    expect(isProActive({ ...entitlement, expiresAt }, Date.parse(expiresAt))).toBe(false);
  });

  it("is false before the first check", () => {
    expect(isProActive(null, Date.parse(entitlement.checkedAt))).toBe(false);
  });
});
