import { build } from "esbuild";
import packageJson from "../package.json" with { type: "json" };

await build({
  entryPoints: ["src/index.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  // @tareline/core is TypeScript source, which Node cannot load, so it alone is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== "@tareline/core"),
});
