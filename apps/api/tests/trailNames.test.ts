import { describe, expect } from "vitest";
import { it } from "./support/seededFixtures";

function lookUpTrail(client, name) {
  return client.get("/trail").query({ name, start: "2027-07-01", end: "2027-07-03" });
}

async function listSuggestedNames(client, q) {
  const response = await client.get("/trails").query({ q }).expect(200);
  return response.body.trails.map(({ name }) => name);
}

describe("GET /trail?name=", () => {
  it.for([
    ["an alias", "jmt", "John Muir Trail"],
    ["missing accents", "camino frances", "Camino Francés"],
    ["missing punctuation", "hadrians wall path", "Hadrian's Wall Path"],
    ["other spacing", "GR 20", "GR20"],
    ["a leading article", "The West Highland Way", "West Highland Way"],
    ['a missing "Trail"', "Tahoe Rim", "Tahoe Rim Trail"],
    ['an added "Trail"', "PCT trail", "Pacific Crest Trail"],
    ['a typo in "Trail"', "Long Trial", "Long Trail"],
    ["a missing letter", "Apalachian Trail", "Appalachian Trail"],
    ["transposed letters", "John Miur Trail", "John Muir Trail"],
  ])("matches with %s", async ([_description, name, expectedName], { client }) => {
    expect((await lookUpTrail(client, name)).body.name).toBe(expectedName);
  });

  it.for([
    ["another route number", "GR 21"],
    ["another number in a long name", "Aosta Valley Alta Via 3"],
    ["another route letter", "Torres del Paine Q Trek"],
    ["the common part of several names", "Annapurna"],
    ["one edit in a short name", "Pearl Lake"],
    ["another first letter", "Yonderland Trail"],
    ["another word", "South East Coast Path"],
    ["a generic word", "Trail"],
    ["a wildcard", "%"],
  ])("responds with 404 to %s", async ([_description, name], { client }) => {
    expect((await lookUpTrail(client, name)).status).toBe(404);
  });
});

describe("GET /trails?q=", () => {
  it.for([
    ["a prefix", "john m", "John Muir Trail"],
    ["inner words", "mont blanc", "Tour du Mont Blanc"],
    ["an alias that is also a prefix", "ta", "Te Araroa"],
    ["a leading article", "the west high", "West Highland Way"],
    ["a typo", "wonderlnd", "Wonderland Trail"],
  ])(
    "ranks the intended trail first for %s",
    async ([_description, query, expectedName], { client }) => {
      expect((await listSuggestedNames(client, query))[0]).toBe(expectedName);
    },
  );

  it("suggests each trail of an ambiguous name", async ({ client }) => {
    expect(await listSuggestedNames(client, "annapurna")).toEqual([
      "Annapurna Circuit",
      "Annapurna Base Camp Trek",
    ]);
  });

  it("suggests at most eight trails", async ({ client }) => {
    expect(await listSuggestedNames(client, "trail")).toHaveLength(8);
  });

  it.for(["", "%", "_"])("suggests nothing for %j", async (query, { client }) => {
    expect(await listSuggestedNames(client, query)).toEqual([]);
  });
});
