import { gzipSync } from "node:zlib";
import type { UnitSystem } from "@tareline/core";
import { LRUCache } from "lru-cache";
import type { Database } from "../db/client";
import { readPublicList, type SharedPack } from "../services/publicLists";
import { buildShareUrl } from "../services/shareLinks";
import { PublicListPage } from "./PublicListPage";
import { renderPage } from "./renderPage";

interface ListPageVariant {
  pack: SharedPack;
  path: string;
  unitSystem: UnitSystem;
  /** Pages are cached compressed, because compression costs as much as the rest of a request. */
  isGzipped: boolean;
}

const MAX_CACHE_BYTES = 16_000_000;

/**
 * Returns the function that renders a public list page, or takes it from memory. The key includes
 * the owner's current revision, so a write on any instance invalidates the entry at once.
 */
export function createListPageCache(
  db: Database,
  publicUrl: string,
): (variant: ListPageVariant) => Promise<Buffer> {
  const cache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (page) => page.length,
  });

  return async ({ pack, path, unitSystem, isGzipped }) => {
    const key = `${path} ${unitSystem} ${isGzipped} ${pack.userRevision}`;
    const cachedPage = cache.get(key);
    if (cachedPage) return cachedPage;

    const list = await readPublicList(db, pack);
    const html = renderPage(path, PublicListPage, {
      list,
      unitSystem,
      url: buildShareUrl(publicUrl, pack.slug),
    });
    const page = isGzipped ? gzipSync(html) : Buffer.from(html);
    cache.set(key, page);
    return page;
  };
}
