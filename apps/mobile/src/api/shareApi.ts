import type { ApiClient } from "./apiClient";
import type { ShareLink } from "./schema.generated";

/** Returns the public link of the pack, creating one if it has none. */
export async function ensureShareLink(api: ApiClient, packId: string): Promise<ShareLink> {
  return (await api.post<ShareLink>(`/packs/${packId}/share`)).data;
}

export async function revokeShareLink(api: ApiClient, packId: string): Promise<void> {
  await api.delete(`/packs/${packId}/share`);
}
