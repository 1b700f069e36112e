import { previewCsv } from "@test/csvImport";

function getFields(text) {
  return previewCsv(text)
    .columns.map((column) => column.field ?? "-")
    .join(",");
}

it.each([
  ["Nom,Marque,Poids (g),Prix\nTente,Tern,900,300", "name,brand,weight,price"],
  ["itemName,weightGrams,Worn? (Y/N)\nHat,50,y", "name,weight,worn"],
  ["Description,Brand,oz\nTent,Tern,30", "name,brand,weight"],
  ["Description,Item,oz\nGreen,Tent,30", "notes,name,weight"],
  ["Type,Category,Item,oz\nTent,Shelter,Ridge,30", "notes,category,name,weight"],
  ["Item,Total (g),Weight per unit,Weight unit\nStake,18,9,g", "name,lineWeight,weight,unit"],
  ["Item,$/oz,Cal/oz,Weight %,Price per oz,oz\nBar,1,120,3,1,2", "name,-,-,-,-,weight"],
  ["Number,Item,g\n1,Tent,900\n2,Pot,80\n3,Mug,50", "-,name,weight"],
  ["Number,Item,g\n1,Tent,900\n8,Stake,9\n1,Mug,50", "qty,name,weight"],
  ["Item,Units,g\nStake,8,9", "name,qty,weight"],
  ["Item,Weight,\nTent,1.2,kg\nStake,9,g", "name,weight,unit"],
  ["Item,g,Status\nHat,50,Worn\nFuel,110,Consumable", "name,weight,worn"],
  ["Tent,900 g\nPot,80 g", "name,weight"],
])("maps the columns of %j", (text, expectedFields) => {
  expect(getFields(text)).toBe(expectedFields);
});

it.each(["Weight (kg)", "weight_kg", "Weight in kg", "WT [KG]", "Kilograms"])(
  "takes the unit from the header %s",
  (header) => {
    expect(previewCsv(`name,${header}\nTent,1.2`).weights).toEqual([1200]);
  },
);

it("asks for the weight column where two could be it", () => {
  expect(previewCsv("Tent,1,900\nStake,8,9").question).toEqual({ code: "missingWeightColumn" });
});

it("applies the user's column mapping to a file without a header", () => {
  const options = { columnFields: ["name", "qty", "weight"], unit: "g" };

  expect(previewCsv("Tent,1,900\nStake,8,9", options).totals.totalGrams).toBe(972);
});

it("reads the first row as data when the user says that there is no header", () => {
  expect(
    previewCsv("Map,light\nPot,80 g", { hasHeader: false, columnFields: ["name", "weight"] }).rows,
  ).toHaveLength(2);
});

it.each([
  ["name,g,qty\nPot,80,1", true],
  ["name,g,worn\nHat,50,x", true],
  ["name,g\nPot,80", false],
])("offers a pack for %j: %s", (text, expected) => {
  expect(previewCsv(text).canCreatePack).toBe(expected);
});
