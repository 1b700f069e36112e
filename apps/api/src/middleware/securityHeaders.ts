import type { RequestHandler } from "express";
import helmet from "helmet";

/**
 * The content security policy allows only what the pages use: inline styles and a data URL icon.
 * It omits helmet's `upgrade-insecure-requests`, which breaks links on a server without TLS.
 */
export function setSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        imgSrc: ["data:"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}
