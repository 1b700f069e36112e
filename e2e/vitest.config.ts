import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  resolve: {
    alias: {
      "@": resolvePath("../apps/mobile/src"),
      "@test": resolvePath("../apps/mobile/test"),
      "@api": resolvePath("../apps/api"),
    },
  },
  test: { include: ["sync/*.test.ts"], testTimeout: 180_000 },
});
