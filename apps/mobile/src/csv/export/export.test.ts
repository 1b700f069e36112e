import { buildGearItem } from "@tareline/core/test";
import { buildLine } from "@test/packLines";
import { buildClosetCsv } from "./closetCsv";
import { buildCsvFileName } from "./fileName";
import { buildLighterPackCsv } from "./lighterPackCsv";

it("writes the closet's eight columns after a byte order mark", () => {
  expect(buildClosetCsv([buildGearItem({ priceCents: 4500, currency: "EUR" })])).toBe(
    "\ufeffbrand,product,category,weight_g,price,currency,wishlist,consumable\r\n" +
      "Northfell,Ridge tent,shelter,1200,45.00,EUR,false,false\r\n",
  );
});

it.each(["=1+1", "+10 liner", "-5 bag", "@home", "=A1\nB"])("escapes the formula %j", (product) => {
  expect(buildClosetCsv([buildGearItem({ product })])).toContain(`,"'${product}",`);
});

it("writes one LighterPack row for each worn unit", () => {
  const socks = buildGearItem({
    brand: "Tern",
    product: "Socks",
    category: "clothing",
    weightGrams: 50,
  });

  expect(buildLighterPackCsv([buildLine(socks, { qty: 3, worn: true, wornQty: 2 })])).toBe(
    "Item Name,Category,desc,qty,weight,unit,url,price,worn,consumable\r\n" +
      "Tern Socks,Clothing,,2,50,gram,,0.00,Worn,\r\n" +
      "Tern Socks,Clothing,,1,50,gram,,0.00,Worn,\r\n",
  );
});

it.each([
  ['PCT 1/2, "north"', "PCT 1 2, north.csv"],
  ["../Écrins #2\n100%", "Écrins 2 100.csv"],
  ["???", "Tareline.csv"],
  ["con", "Tareline con.csv"],
  ["山".repeat(100), `${"山".repeat(80)}.csv`],
])("makes a safe file name of %j", (title, expectedName) => {
  expect(buildCsvFileName(title)).toBe(expectedName);
});
