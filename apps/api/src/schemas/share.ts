import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { describeResponses, idSchema } from "./common";

export const packParamsSchema = z.object({ id: idSchema });

const shareLinkSchema = z.object({ slug: z.string(), url: z.url() }).meta({ id: "ShareLink" });

export const sharePaths: RouteConfig[] = [
  {
    method: "post",
    path: "/packs/{id}/share",
    summary: "Create the public link of a pack, or return the existing one",
    description: "404 if the pack is unknown, deleted or another user's",
    request: { params: packParamsSchema },
    responses: describeResponses("The public link", shareLinkSchema),
  },
  {
    method: "delete",
    path: "/packs/{id}/share",
    summary: "Revoke the public link of a pack. Sharing it again creates a different link",
    description: "404 if the pack is unknown, deleted or another user's",
    request: { params: packParamsSchema },
    responses: describeResponses("The pack has no public link"),
  },
];
