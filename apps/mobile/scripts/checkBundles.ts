/** Fails if a bundle that `expo export --source-maps` wrote contains development or test code. */
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const RELEASE_ENTRY = "/apps/mobile/index.tsx";
const FORBIDDEN_MODULE_PATTERN = /\/(dev|test)\/|\.test\.tsx?$/;

const platformFilesSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Returns the paths, from the repository root, of the project's own modules in a bundle. */
function listProjectModules(bundlePath: string): string[] {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  return sources.filter((source) => !source.includes("/node_modules/"));
}

function findViolations(modulePaths: string[]): string[] {
  // If the source map's path format changed, the pattern would match nothing and the check pass.
  if (!modulePaths.includes(RELEASE_ENTRY)) return [`lacks the release entry ${RELEASE_ENTRY}`];
  return modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `contains ${modulePath}`);
}

const outputDirectory = process.argv[2] ?? "dist";
const { fileMetadata } = metadataSchema.parse(readJson(join(outputDirectory, "metadata.json")));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = join(outputDirectory, bundle);
  const modulePaths = listProjectModules(bundlePath);
  const sizeMb = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, ${modulePaths.length} project modules`);
  for (const violation of findViolations(modulePaths)) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
