import { json, Router } from "express";
import type { Dependencies } from "../dependencies";
import { HttpError } from "../lib/httpError";
import { getBearerToken, requireSession } from "../middleware/authentication";
import { codeRequestSchema, socialRequestSchema, verifyRequestSchema } from "../schemas/auth";
import { enforceRateLimit } from "../services/rateLimits";
import { createSession, revokeSession } from "../services/sessions";
import { consumeSignInCode, sendSignInCode } from "../services/signInCodes";
import { ensureUserByEmail, ensureUserByIdentity } from "../services/users";

export function createAuthRouter({ config, db, mailer, identityVerifiers }: Dependencies): Router {
  const router = Router();
  router.use("/auth", json());

  router.post("/auth/code", async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await enforceRateLimit(db, config.rateLimits, "codeRequestsPerIp", request.ip ?? "");
    await enforceRateLimit(db, config.rateLimits, "codeRequestsPerEmail", email);
    await sendSignInCode(db, mailer, email);
    response.sendStatus(204);
  });

  router.post("/auth/verify", async (request, response) => {
    const { email, code } = verifyRequestSchema.parse(request.body);
    await enforceRateLimit(db, config.rateLimits, "signInAttemptsPerIp", request.ip ?? "");
    const isCodeValid = await consumeSignInCode(db, email, code);
    if (!isCodeValid) {
      throw new HttpError(401, "invalid_code", "code is incorrect, expired or used");
    }
    response.json(await createSession(db, await ensureUserByEmail(db, email)));
  });

  router.post("/auth/social", async (request, response) => {
    const { provider, idToken, nonce } = socialRequestSchema.parse(request.body);
    await enforceRateLimit(db, config.rateLimits, "signInAttemptsPerIp", request.ip ?? "");
    const verifier = identityVerifiers.get(provider);
    if (!verifier) {
      throw new HttpError(400, "invalid_request", `provider "${provider}" is not configured`);
    }
    const identity = await verifier.verifyIdToken(idToken, nonce);
    if (!identity) throw new HttpError(401, "invalid_identity", "idToken or nonce is invalid");
    response.json(await createSession(db, await ensureUserByIdentity(db, provider, identity)));
  });

  router.delete("/auth/session", requireSession(db), async (request, response) => {
    await revokeSession(db, getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
