import { sortByName } from "./sortByName";

it("ignores case and accents", () => {
  const records = [{ name: "Zermatt" }, { name: "Écrins" }, { name: "alps" }];

  expect(sortByName(records).map(({ name }) => name)).toEqual(["alps", "Écrins", "Zermatt"]);
});
