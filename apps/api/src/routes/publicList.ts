import { Router } from "express";
import type { Dependencies } from "../dependencies";
import { HttpError } from "../lib/httpError";
import { ListUnavailablePage } from "../pages/ListUnavailablePage";
import { createListPageCache } from "../pages/listPageCache";
import { renderPage } from "../pages/renderPage";
import { publicListQuerySchema } from "../schemas/publicList";
import { prepareSharedPackLookup, readPublicList } from "../services/publicLists";

export function createPublicListRouter({ config, db }: Dependencies): Router {
  const router = Router();
  const findSharedPack = prepareSharedPackLookup(db);
  const getListPage = createListPageCache(db, config.publicUrl);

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
    const acceptsGzip = request.acceptsEncodings("gzip") === "gzip";
    const page = await getListPage({
      pack,
      path: request.path,
      unitSystem,
      isGzipped: acceptsGzip,
    });
    if (acceptsGzip) response.set("Content-Encoding", "gzip");
    response.type("html").send(page);
  });

  return router;
}
