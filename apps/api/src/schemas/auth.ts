import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from "@tareline/core";
import { z } from "zod";
import { describeJsonBody, describeResponses } from "./common";

const emailSchema = z.email().max(MAX_EMAIL_LENGTH).toLowerCase();

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: "CodeRequest" });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH) })
  .meta({ id: "VerifyRequest" });

export const socialRequestSchema = z
  .object({ provider: z.string().max(40), idToken: z.string().min(1), nonce: z.string().min(1) })
  .meta({ id: "SocialRequest" });

const userSchema = z.object({ id: z.uuid(), email: z.string().nullable() }).meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;

export const authPaths: RouteConfig[] = [
  {
    method: "post",
    path: "/auth/code",
    summary: "Email a sign-in code",
    security: [],
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: describeResponses("The code was sent, whether or not the account exists"),
  },
  {
    method: "post",
    path: "/auth/verify",
    summary: "Sign in with an emailed code",
    security: [],
    request: { body: describeJsonBody(verifyRequestSchema) },
    responses: describeResponses("A new session", sessionSchema),
  },
  {
    method: "post",
    path: "/auth/social",
    summary: "Sign in with an identity provider's ID token",
    security: [],
    request: { body: describeJsonBody(socialRequestSchema) },
    responses: describeResponses("A new session", sessionSchema),
  },
  {
    method: "delete",
    path: "/auth/session",
    summary: "Revoke the bearer token",
    responses: describeResponses("The token is revoked"),
  },
];
