import { build } from "esbuild";
import packageJson from "../package.json" with { type: "json" };

// @tareline/core is TypeScript source, which Node cannot load. React is bundled to select its
// production build, which renders several times faster, whatever NODE_ENV is at run time.
const BUNDLED_PACKAGES = ["@tareline/core", "react", "react-dom"];

await build({
  entryPoints: ["src/index.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter(
    (name) => !BUNDLED_PACKAGES.includes(name),
  ),
  define: { "process.env.NODE_ENV": '"production"' },
  // react-dom loads Node's built-in modules with `require`, which an ES module lacks.
  banner: {
    js: 'import { createRequire } from "node:module"; const require = createRequire(import.meta.url);',
  },
});
