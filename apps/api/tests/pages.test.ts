import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import { CATEGORIES } from "@tareline/core";
import { buildEdit, buildUserSettings } from "@tareline/core/test";
import request from "supertest";
import { describe, expect } from "vitest";
import { createApp } from "../src/app";
import { it } from "./support/fixtures";
import { pushSharedPack } from "./support/sharedPack";

const LINES = [
  { gear: { product: "Tent", category: "shelter", weightGrams: 1000 } },
  { gear: { product: "Jacket", category: "clothing", weightGrams: 500 }, packItem: { worn: true } },
  {
    gear: { product: "Dinner", category: "food", weightGrams: 200 },
    packItem: { qty: 4, consumable: true },
  },
];

async function fetchHtml(app, path) {
  return (await request(app).get(path).expect(200).expect("Content-Type", /html/)).text;
}

/** Returns the text of the page's main element, with one space in place of each run of tags. */
async function fetchMainText(app, path) {
  const html = await fetchHtml(app, path);
  return html.match(/<main>.*<\/main>/s)[0].replace(/(<[^>]+>\s*)+/g, " ");
}

function extractLinks(html) {
  return [...html.matchAll(/<a href="([^"]+)"/g)].map((match) => match[1]);
}

describe("the public list page", () => {
  it.for([
    ["the trip and pack names", "Sierra loop Fast and light"],
    [
      "the weights with exact captions",
      "1.00 kg 1,000 g Total 2.30 kg 2,300 g Pack 1.80 kg 1,800 g Worn 500 g Consumable 800 g",
    ],
    ["categories by descending weight", "Shelter 1.00 kg Food 800 g Clothing 500 g"],
    ["a worn line", "Jacket Northfell Worn ×1 500 g"],
    ["a consumable line", "Dinner Northfell · 200 g each Consumable ×4 800 g"],
  ])("shows %s", async ([, expectedText], { app, client }) => {
    const { publicPath } = await pushSharedPack(client, { lines: LINES });

    expect(await fetchMainText(app, publicPath)).toContain(expectedText);
  });

  it("shows the worn quantity of a partly worn line", async ({ app, client }) => {
    const lines = [{ packItem: { qty: 2, worn: true, wornQty: 1 } }];
    const { publicPath } = await pushSharedPack(client, { lines });

    expect(await fetchMainText(app, publicPath)).toContain("1 of 2 worn");
  });

  it("shows an edit pushed to another instance in the next response", async ({
    dependencies,
    client,
  }) => {
    const otherApp = createApp(dependencies);
    const { gearItems, publicPath } = await pushSharedPack(client, { lines: LINES });
    await fetchHtml(otherApp, publicPath);

    await client.pushRecords(buildEdit(gearItems[0], { product: "Tarp" }));

    expect(await fetchMainText(otherApp, publicPath)).toContain("Tarp");
  });

  it("caches each unit system separately", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client, { lines: LINES });
    await fetchHtml(app, publicPath);

    expect(await fetchMainText(app, `${publicPath}?units=imperial`)).toContain("Total 5.07 lb");
  });

  it("sends an uncompressed page to a client that does not accept gzip", async ({
    app,
    client,
  }) => {
    const { publicPath } = await pushSharedPack(client);
    const expectedHtml = await fetchHtml(app, publicPath);

    const response = await request(app).get(publicPath).set("Accept-Encoding", "identity");

    expect(response.headers["content-encoding"]).toBeUndefined();
    expect(response.text).toBe(expectedHtml);
  });

  it("shows an empty state for a pack without items", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client);

    expect(await fetchMainText(app, publicPath)).toContain("No gear yet");
  });

  it("draws an empty bar when every weight is 0", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client, { lines: [{ gear: { weightGrams: 0 } }] });

    expect(await fetchHtml(app, publicPath)).toContain('style="width:0%"');
  });

  it.for([
    ["metric", "?units=imperial", "Total 5.07 lb 5 lb 1.1 oz"],
    ["imperial", "?units=metric", "Total 2.30 kg"],
    ["imperial", "", "Total 5.07 lb"],
    ["imperial", "?units=stone", "Total 5.07 lb"],
  ])(
    "with unitPref %s and the query '%s' shows %s",
    async ([unitPref, query, expectedText], { app, client }) => {
      await client.pushRecords(buildUserSettings(client.user.id, { unitPref }));
      const { publicPath } = await pushSharedPack(client, { lines: LINES });

      expect(await fetchMainText(app, publicPath + query)).toContain(expectedText);
    },
  );

  it.for([
    "<title>Sierra loop: Fast and light · Tareline</title>",
    '<meta name="robots" content="noindex"/>',
    '<meta property="og:title" content="Sierra loop: Fast and light"/>',
    '<meta property="og:description" content="Base weight 1.00 kg · Total 2.30 kg · Worn 500 g · 3 items"/>',
  ])("has the tag %s", async (expectedTag, { app, client }) => {
    const { publicPath } = await pushSharedPack(client, { lines: LINES });

    expect(await fetchHtml(app, publicPath)).toContain(expectedTag);
  });

  it("escapes markup in every name", async ({ app, client }) => {
    const name = '"></title><script>alert(1)</script>';
    const { publicPath } = await pushSharedPack(client, {
      tripFields: { name },
      packFields: { name },
      lines: [{ gear: { brand: name, product: name } }],
    });

    const html = await fetchHtml(app, publicPath);

    expect(html).not.toContain("<script");
    expect(html).toContain("&quot;&gt;&lt;/title&gt;&lt;script&gt;alert(1)&lt;/script&gt;");
  });

  it("has no edit controls", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client, { lines: LINES });

    expect(await fetchHtml(app, publicPath)).not.toMatch(/<(form|input|button|select|textarea)/);
  });

  it("has no script and loads no other resource", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client, { lines: LINES });

    expect(await fetchHtml(app, publicPath)).not.toMatch(
      /<script|\ssrc=|@import|url\((?!#)|<link[^>]*href="(?!data:)/,
    );
  });

  it("is at most 15 kB gzipped with 45 items", async ({ app, client }) => {
    const lines = Array.from({ length: 45 }, (_, index) => ({
      // Random names compress less than real ones.
      gear: {
        brand: randomUUID(),
        product: randomUUID(),
        category: CATEGORIES[index % CATEGORIES.length],
        weightGrams: index * 37,
      },
      packItem: { qty: index + 1, worn: index % 2 === 0 },
    }));
    const { publicPath } = await pushSharedPack(client, { lines });

    const html = await fetchHtml(app, publicPath);

    expect(html).toContain("45 items");
    expect(gzipSync(html).length).toBeLessThanOrEqual(15_000);
  });

  it("has only relative links", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client);

    const links = extractLinks(await fetchHtml(app, publicPath));

    expect(links).toEqual(["?units=metric", "?units=imperial", "../terms", "../privacy"]);
  });

  it("does not upgrade its links to HTTPS", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client);

    const { headers } = await request(app).get(publicPath);

    expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
  });
});

describe("the legal pages", () => {
  it.for([
    ["/terms", "Terms of use"],
    ["/privacy", "Privacy notice"],
  ])("serves %s without a token", async ([path, title], { app }) => {
    expect(await fetchHtml(app, path)).toContain(`<h1>${title}</h1>`);
  });

  it.for([
    ["/privacy", ["terms", "privacy"]],
    ["/privacy/", ["../terms", "../privacy"]],
  ])("builds links relative to %s", async ([path, expectedLinks], { app }) => {
    expect(extractLinks(await fetchHtml(app, path))).toEqual(expectedLinks);
  });
});
