import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { buildUserSettings } from "@tareline/core/test";
import request from "supertest";
import { describe, expect, onTestFinished } from "vitest";
import { createClient, it } from "./support/fixtures";

const PRODUCTION_ENVIRONMENT = {
  PORT: "0",
  PUBLIC_URL: "https://tareline.test",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "hello@tareline.test",
};

function spawnEntryPoint(path, environment) {
  const child = spawn(process.execPath, ["--import", "tsx", path], {
    env: { ...process.env, ...environment },
  });
  onTestFinished(() => child.kill());
  return child;
}

async function startProductionServer({ databaseUrl }) {
  const child = spawnEntryPoint("src/index.ts", {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
  });
  const [logLine] = await once(child.stdout, "data");
  return { child, url: `http://localhost:${JSON.parse(logLine).address.port}` };
}

describe("the production entry", () => {
  it("reports its health", async ({ database }) => {
    const { url } = await startProductionServer(database);

    const response = await request(url).get("/health");

    expect(response.body).toEqual({ status: "ok" });
  });

  it("exits cleanly on SIGTERM", async ({ database }) => {
    const { child } = await startProductionServer(database);

    child.kill("SIGTERM");

    expect(await once(child, "exit")).toEqual([0, null]);
  });

  it("names an invalid setting", async () => {
    const child = spawnEntryPoint("src/index.ts", { ...PRODUCTION_ENVIRONMENT, DATABASE_URL: "x" });

    expect(await text(child.stderr)).toContain("DATABASE_URL");
  });

  it("has no demo sign-in", async ({ database }) => {
    const { url } = await startProductionServer(database);

    const response = await request(url)
      .post("/auth/social")
      .send({ provider: "demo", idToken: "demo", nonce: "demo" });

    expect(response.status).toBe(400);
  });

  it("gives a client no way to make itself Pro", async ({ database, client }) => {
    const { url } = await startProductionServer(database);
    const productionClient = createClient(url, client);

    await productionClient
      .post("/entitlement/receipts")
      .send({ receipt: "fake-receipt:9999999999999" })
      .expect(403);
    await productionClient.pushRecords(
      buildUserSettings(client.user.id, { pro: true }),
      buildUserSettings(client.user.id, { type: "entitlement", pro: true }),
    );

    expect((await productionClient.get("/entitlement")).body.pro).toBe(false);
  });
});

describe("the development entry", () => {
  it("prints one line that names DATABASE_URL when PostgreSQL refuses the connection", async ({
    database,
  }) => {
    const databaseUrl = new URL(database.databaseUrl);
    databaseUrl.username = "tareline_unknown_role";

    const child = spawnEntryPoint("dev/index.ts", { DATABASE_URL: databaseUrl.href });

    expect(await text(child.stderr)).toMatch(/^Cannot reach PostgreSQL .* DATABASE_URL\.\n$/);
  });
});
