import { writeFile } from "node:fs/promises";
import { OpenAPIRegistry, OpenApiGeneratorV31 } from "@asteasolutions/zod-to-openapi";
import { stringify } from "yaml";
import packageJson from "../package.json" with { type: "json" };
import { API_PATHS } from "../src/schemas/paths";

const registry = new OpenAPIRegistry();
registry.registerComponent("securitySchemes", "bearerToken", { type: "http", scheme: "bearer" });
for (const path of API_PATHS) registry.registerPath(path);

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: "3.1.0",
  info: { title: "Tareline API", version: packageJson.version },
  security: [{ bearerToken: [] }],
});

await writeFile("openapi.yaml", stringify(document, { aliasDuplicateObjects: false }));
