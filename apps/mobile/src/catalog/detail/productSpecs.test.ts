import { buildCatalogProduct } from "@test/catalog";
import { listSpecRows } from "./productSpecs";

it("lists only the type of a product without specs or price", () => {
  expect(listSpecRows(buildCatalogProduct(), "metric")).toEqual([
    { label: "Type", value: "Two-person tent" },
  ]);
});

it("labels an unknown type from its identifier", () => {
  const product = buildCatalogProduct({ productType: "ice_axe" });

  expect(listSpecRows(product, "metric")[0].value).toBe("Ice axe");
});

it.each([
  [{ weightBasis: "minimum" }, "metric", "No stakes or bags"],
  [{ freestanding: false }, "metric", "No"],
  [{ dropMm: 0 }, "metric", "0 mm"],
  [{ capacityMah: 10_000 }, "metric", "10,000 mAh"],
  [{ temperatureRatingC: -7 }, "metric", "−7 °C"],
  [{ temperatureRatingC: -7 }, "imperial", "20 °F"],
  [{ temperatureRatingC: 0 }, "imperial", "32 °F"],
  [{ volumeL: 0.65 }, "metric", "0.65 L"],
  [{ volumeL: 0.65 }, "imperial", "22 fl oz (0.65 L)"],
  [{ volumeL: 55 }, "imperial", "55 L"],
  [{ fuelG: 110 }, "imperial", "3.9 oz"],
])("formats %j in %s as %s", (specs, unitSystem, expectedValue) => {
  expect(listSpecRows(buildCatalogProduct({ specs }), unitSystem)[1].value).toBe(expectedValue);
});
