import { buildHikerProfile } from "@tareline/core/test";
import { joinHeightInput } from "./heightInput";
import { buildProfileSchema, toProfileInputs } from "./profileSchema";

/** Returns the stored value of the field `name`, or undefined if `input` is invalid. */
function parseField(unitSystem, name, input) {
  const inputs = { ...toProfileInputs(buildHikerProfile(), unitSystem), [name]: input };
  return buildProfileSchema(unitSystem).safeParse(inputs).data?.[name];
}

describe("the profile schema", () => {
  it.each([
    ["metric", "heightCm", "100", 100],
    ["metric", "heightCm", "230", 230],
    ["metric", "weightKg", "72,5", 72.5],
    ["metric", "age", "10", 10],
    ["metric", "age", "100", 100],
    ["imperial", "weightKg", "66.1", 30],
    ["imperial", "weightKg", "551.2", 250],
  ])("accepts the %s %s %j", (unitSystem, name, input, expectedValue) => {
    expect(parseField(unitSystem, name, input)).toBe(expectedValue);
  });

  it.each([
    ["metric", "heightCm", "99"],
    ["metric", "heightCm", "231"],
    ["metric", "weightKg", "29.9"],
    ["metric", "weightKg", "251"],
    ["metric", "age", "9"],
    ["metric", "age", "101"],
    ["metric", "age", "30.5"],
    ["metric", "sex", null],
    ["imperial", "weightKg", "66"],
  ])("rejects the %s %s %j", (unitSystem, name, input) => {
    expect(parseField(unitSystem, name, input)).toBeUndefined();
  });

  it.each([
    ["5", "11", 180.34],
    ["5", "7.5", 171.45],
    ["6", "", 182.88],
    ["3", "3", 100],
    ["7", "7", 230],
  ])("converts %j ft %j in to %d cm", (feet, inches, expectedCm) => {
    expect(parseField("imperial", "heightCm", joinHeightInput(feet, inches))).toBe(expectedCm);
  });

  it.each([
    ["", ""],
    ["5.11", ""],
    ["5", "12"],
    ["6", "-1"],
    ["3", "2"],
    ["7", "8"],
  ])("rejects %j ft %j in", (feet, inches) => {
    expect(parseField("imperial", "heightCm", joinHeightInput(feet, inches))).toBeUndefined();
  });
});
