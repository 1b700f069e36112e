import { gzipSync } from "node:zlib";
import { Router } from "express";
import type { Dependencies } from "../dependencies";
import { HttpError } from "../lib/httpError";
import { ListUnavailablePage } from "../pages/ListUnavailablePage";
import { PublicListPage } from "../pages/PublicListPage";
import { renderPage } from "../pages/renderPage";
import { publicListQuerySchema } from "../schemas/publicList";
import { createBufferCache } from "../services/bufferCache";
import { prepareSharedPackLookup, readPublicList } from "../services/publicLists";
import { buildShareUrl } from "../services/shareLinks";

const PAGE_CACHE_MAX_BYTES = 16_000_000;

export function createPublicListRouter({ config, db }: Dependencies): Router {
  const router = Router();
  const findSharedPack = prepareSharedPackLookup(db);
  const pageCache = createBufferCache(PAGE_CACHE_MAX_BYTES);

  router.get("/public{/:slug}", async (request, response) => {
    // no-store keeps a revoked list out of browser and proxy caches.
    response.set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex" }).vary("Accept");
    const { slug = "" } = request.params;
    const pack = await findSharedPack(slug);

    if (request.accepts("html", "json") === "json") {
      if (!pack) throw new HttpError(404, "not_found", "List not available");
      response.json(await readPublicList(db, pack));
      return;
    }
    if (!pack) {
      response.status(404).send(renderPage(request.path, ListUnavailablePage, {}));
      return;
    }

    // A link that was pasted with an invalid query string still shows the list.
    const unitSystem =
      publicListQuerySchema.safeParse(request.query).data?.units ?? pack.unitSystem;
    // The page is cached compressed, because compression costs as much as the rest of a request.
    const acceptsGzip = request.acceptsEncodings("gzip") === "gzip";
    // `userRevision` is read on every request, so a write on any instance invalidates the entry.
    const cacheKey = `${request.path} ${unitSystem} ${acceptsGzip} ${pack.userRevision}`;
    let page = pageCache.get(cacheKey);
    if (!page) {
      const list = await readPublicList(db, pack);
      const url = buildShareUrl(config.publicUrl, slug);
      const html = renderPage(request.path, PublicListPage, { list, unitSystem, url });
      page = acceptsGzip ? gzipSync(html) : Buffer.from(html);
      pageCache.set(cacheKey, page);
    }
    if (acceptsGzip) response.set("Content-Encoding", "gzip");
    response.type("html").send(page);
  });

  return router;
}
