/** The words that import knows, as comma-separated lists in lowercase without accents. */
import type { Category } from "@tareline/core";
import { splitList } from "@/gear/words";
import type { ColumnField } from "./types";

function createWordSet(list: string): ReadonlySet<string> {
  return new Set(splitList(list));
}

/** Each also matches in reverse word order. Of two columns for a field, the earlier synonym wins. */
export const HEADER_SYNONYMS: Record<ColumnField, string> = {
  name: `item name, name, item, items, gear name, gear item, gear, equipment, title, what, nom,
    article, objet, artikel, gegenstand, bezeichnung, ausrustung, nombre, articulo, naam`,
  brand: "brand, brand name, manufacturer, make, maker, marque, marke, hersteller, marca, merk",
  product: `product, product name, model, model name, brand model, make model, produit, modele,
    produkt, modell, producto`,
  category: `category, categories, category name, item category, gear category, group, kategorie,
    categorie, categoria, gruppe, section, system, type, item type, gear type`,
  weight: `weight, weights, unit weight, item weight, packed weight, wt, unit wt, wgt, mass, poids,
    poids unitaire, gewicht, einzelgewicht, peso, vikt, vekt`,
  lineWeight: `total weight, total wt, line weight, line total weight, subtotal weight,
    extended weight, poids total, gesamtgewicht, gewicht gesamt, peso total`,
  unit: "unit, units, weight unit, uom, unite, einheit, unidad",
  qty: "qty, quantity, count, pcs, pieces, quantite, qte, anzahl, menge, stuck, cantidad, number",
  price:
    "price, unit price, item price, cost, unit cost, paid, price paid, purchase price, msrp, prix, preis, precio",
  currency: "currency, devise, wahrung, moneda",
  worn: "worn, wearing, worn weight, worn qty, worn consumable, porte, getragen",
  consumable: "consumable, consumables, consumable weight, consommable, verbrauch",
  wishlist: "wishlist, wish list, wunschliste",
  notes: `description, item description, desc, beschreibung, notes, note, comments, comment, details,
    remarks, notizen, bemerkung, url, product url, link`,
};

export const HEADER_FILLER_WORDS = createWordSet(
  "in, en, per, each, ea, of, is, and, my, actual, measured",
);
export const COUNT_UNITS = createWordSet("each, ea, pair, pairs, pc, pcs, piece, set");
export const DESCRIPTION_WORDS = createWordSet("description, desc, beschreibung");

export const CATEGORY_WORDS: Record<Category, string> = {
  shelter: "shelter, shelters, abri, unterkunft",
  sleep: "sleep, sleeping, bedding, schlafen, couchage",
  pack: "pack, packs, packing, storage, portage",
  cook: "cook, cooking, cookware, kitchen, kuche, kochen, cuisine, cocina",
  water: "water, hydration, filtration, wasser, eau, agua",
  clothing: `clothing, clothes, apparel, layers, footwear, outerwear, rainwear, kleidung,
    bekleidung, vetements, ropa`,
  electronics:
    "electronics, electronic, tech, technology, gadgets, lighting, photography, elektronik, electronique",
  hygiene: "hygiene, toiletries, toiletry, toilet, bathroom, sanitation, care, toilette",
  first_aid: "aid, firstaid, fak, medical, medicine, meds, hilfe, apotheke, secours, pharmacie",
  food: "food, meals, snacks, nutrition, essen, verpflegung, nourriture, comida",
  other: "other, misc, miscellaneous, tools, navigation, repair, sonstiges, divers",
};

/** Words of the labels that group gear of several categories. */
export const MIXED_CATEGORY_WORDS =
  createWordSet(`big, big3, big4, worn, wearing, carried, consumable,
  consumables, essentials, accessories, personal, safety, emergency, health, uncategorized`);
export const CATEGORY_FILLER_WORDS = createWordSet(`system, gear, kit, items, packed, first, erste,
  the, and, und, et, 3, 4, three, four`);

export const TOTAL_WORDS =
  createWordSet(`total, totals, subtotal, subtotals, sum, baseweight, summe,
  zwischensumme, gesamt, gesamtgewicht, basisgewicht, totaal, totale`);
/** Words that accompany a total's label, as in "Grand total" and "Skin-out weight". */
export const TOTAL_FILLER_WORDS = createWordSet(
  "weight, wt, poids, gewicht, base, skin, out, grand, sub, sous, overall, all, of, in, cost, price",
);

export const TRUE_WORDS = createWordSet(
  "yes, y, true, x, 1, ja, wahr, oui, vrai, si, ✓, ✔, ✔️, ✅, ☑",
);
export const FALSE_WORDS = createWordSet(
  "no, n, false, 0, nein, falsch, non, faux, ☐, base, packed, carried, owned",
);
/** Cells that stand for "no value". */
export const PLACEHOLDERS = createWordSet("-, –, —, n/a");

/** The currencies that use each symbol, most common first. */
export const CURRENCY_SYMBOLS: ReadonlyMap<string, readonly string[]> = new Map([
  ["$", ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN"]],
  ["us$", ["USD"]],
  ["c$", ["CAD"]],
  ["ca$", ["CAD"]],
  ["a$", ["AUD"]],
  ["au$", ["AUD"]],
  ["nz$", ["NZD"]],
  ["r$", ["BRL"]],
  ["€", ["EUR"]],
  ["euro", ["EUR"]],
  ["£", ["GBP"]],
  ["¥", ["JPY", "CNY"]],
  ["₹", ["INR"]],
  ["₩", ["KRW"]],
  ["fr", ["CHF"]],
  ["kr", ["SEK", "NOK", "DKK", "ISK"]],
  ["zł", ["PLN"]],
  ["kč", ["CZK"]],
]);
