import type { ApiClient } from "./apiClient";
import type { PullResponse, PushRequest, PushResponse } from "./schema.generated";

export async function pullRecords(api: ApiClient, since: number): Promise<PullResponse> {
  return (await api.get<PullResponse>("/sync", { params: { since } })).data;
}

export async function pushRecords(api: ApiClient, body: PushRequest): Promise<PushResponse> {
  return (await api.post<PushResponse>("/sync", body)).data;
}
