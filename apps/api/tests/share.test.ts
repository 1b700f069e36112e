import { randomUUID } from "node:crypto";
import { buildEdit, buildTombstone, TIMESTAMPS } from "@tareline/core/test";
import request from "supertest";
import { describe, expect } from "vitest";
import { it } from "./support/fixtures";
import { pushPack, pushSharedPack } from "./support/sharedPack";

describe("POST /packs/:id/share", () => {
  it("returns a 10-character slug and its URL", async ({ client }) => {
    const { sharePath } = await pushPack(client);

    const { body } = await client.post(sharePath).expect(200);

    expect(body).toEqual({
      slug: expect.stringMatching(/^[A-Za-z0-9]{10}$/),
      url: `https://tareline.test/public/${body.slug}`,
    });
  });

  it("gives concurrent requests the same slug", async ({ client }) => {
    const { sharePath } = await pushPack(client);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => client.post(sharePath).expect(200)),
    );

    expect(new Set(responses.map((response) => response.body.slug)).size).toBe(1);
  });

  it("delivers the slug in the next pull, with updatedAt unchanged", async ({ client }) => {
    const { pack, sharePath } = await pushPack(client);
    const { cursor } = await client.pullRecords();

    const { body } = await client.post(sharePath);

    expect((await client.pullRecords(cursor)).records).toEqual([{ ...pack, shareSlug: body.slug }]);
  });

  it("creates a different slug after a revocation", async ({ client }) => {
    const { slug, sharePath } = await pushSharedPack(client);
    await client.delete(sharePath);

    const { body } = await client.post(sharePath).expect(200);

    expect(body.slug).not.toBe(slug);
  });
});

describe("DELETE /packs/:id/share", () => {
  it("clears the slug in the next pull, with updatedAt unchanged", async ({ client }) => {
    const { pack, sharePath } = await pushSharedPack(client);
    const { cursor } = await client.pullRecords();

    await client.delete(sharePath).expect(204);

    expect((await client.pullRecords(cursor)).records).toEqual([{ ...pack, shareSlug: null }]);
  });

  it("writes nothing for a pack that is not shared", async ({ client }) => {
    const { sharePath } = await pushPack(client);
    const { cursor } = await client.pullRecords();

    await client.delete(sharePath).expect(204);

    expect((await client.pullRecords(cursor)).records).toEqual([]);
  });
});

describe.for(["post", "delete"])("access to %s /packs/:id/share", (method) => {
  it("requires a token", async ({ app, client }) => {
    const { sharePath } = await pushPack(client);

    expect((await request(app)[method](sharePath)).status).toBe(401);
  });

  it("returns 404 for another user's pack", async ({ client, otherClient }) => {
    const { sharePath } = await pushSharedPack(client);

    expect((await otherClient[method](sharePath)).status).toBe(404);
  });

  it("leaves another user's pack with the same id unchanged", async ({ client, otherClient }) => {
    const { pack, slug, sharePath } = await pushSharedPack(client);
    await pushSharedPack(otherClient, { packFields: { id: pack.id } });

    await otherClient[method](sharePath);

    expect((await client.pullRecords()).records).toContainEqual({ ...pack, shareSlug: slug });
  });

  it.for(["pack", "trip"])("returns 404 once the %s is deleted", async (type, { client }) => {
    const pushedPack = await pushPack(client);
    await client.pushRecords(buildTombstone(pushedPack[type]));

    expect((await client[method](pushedPack.sharePath)).status).toBe(404);
  });

  it("returns 404 for an unknown pack", async ({ client }) => {
    expect((await client[method](`/packs/${randomUUID()}/share`)).status).toBe(404);
  });

  it("returns 400 for an id that is not a UUID", async ({ client }) => {
    expect((await client[method]("/packs/1/share")).status).toBe(400);
  });
});

describe("a shared pack in a push", () => {
  it("keeps its link through a rename from a device that has not seen the slug", async ({
    app,
    client,
  }) => {
    const { pack, publicPath } = await pushSharedPack(client);

    await client.pushRecords(buildEdit(pack, { name: "Comfort", shareSlug: null }));

    expect((await request(app).get(publicPath).expect(200)).text).toContain("Comfort");
  });

  it("gives its duplicate no link", async ({ client }) => {
    const { pack, slug } = await pushSharedPack(client);

    const { records } = await client.pushRecords({ ...pack, id: randomUUID(), shareSlug: slug });

    expect(records[0].shareSlug).toBeNull();
  });

  it.for(["pack", "trip"])("loses its slug when the %s is deleted", async (type, { client }) => {
    const sharedPack = await pushSharedPack(client);
    const { cursor } = await client.pullRecords();

    await client.pushRecords(buildTombstone(sharedPack[type]));

    expect((await client.pullRecords(cursor)).records).toContainEqual(
      expect.objectContaining({ id: sharedPack.pack.id, shareSlug: null }),
    );
  });

  it.for(["pack", "trip"])(
    "stays private when the deleted %s is restored",
    async (type, { app, client }) => {
      const sharedPack = await pushSharedPack(client);
      await client.pushRecords(buildTombstone(sharedPack[type]));

      await client.pushRecords(buildEdit(sharedPack[type], { updatedAt: TIMESTAMPS.latest }));

      expect((await request(app).get(sharedPack.publicPath)).status).toBe(404);
    },
  );
});
