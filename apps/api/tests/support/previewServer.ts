import { once } from "node:events";
import express from "express";
import { createApp } from "../../src/app";
import { buildTestDependencies, TEST_CONFIG } from "./testDependencies";

/** Serves the API at `/api` and the app's exported browser preview at `/`, on a free loopback port. */
export async function startPreviewServer(db, previewDirectory) {
  const app = express();
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  const apiUrl = `${url}/api`;

  const dependencies = buildTestDependencies(db, { config: { ...TEST_CONFIG, publicUrl: apiUrl } });
  app.use("/api", createApp(dependencies));
  app.use(express.static(previewDirectory));
  app.use((_request, response) => response.sendFile("index.html", { root: previewDirectory }));

  async function stopServer() {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  }

  return { url, apiUrl, mailer: dependencies.mailer, stopServer };
}
