import type { ApiClient } from "./apiClient";
import type { CodeRequest, Session, SocialRequest, VerifyRequest } from "./schema.generated";

export async function requestSignInCode(api: ApiClient, body: CodeRequest): Promise<void> {
  await api.post("/auth/code", body);
}

export async function verifySignInCode(api: ApiClient, body: VerifyRequest): Promise<Session> {
  return (await api.post<Session>("/auth/verify", body)).data;
}

export async function verifyIdToken(api: ApiClient, body: SocialRequest): Promise<Session> {
  return (await api.post<Session>("/auth/social", body)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.delete("/auth/session");
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete("/account");
}
