import type { ApiClient } from "./apiClient";
import type {
  paths,
  TrailDetail,
  TrailSuggestion,
  TrailSuggestionsResponse,
} from "./schema.generated";

export type TrailQuery = paths["/trail"]["get"]["parameters"]["query"];

/** Rejects with the code `not_found` unless `query.name` matches exactly one trail. */
export async function fetchTrail(api: ApiClient, query: TrailQuery): Promise<TrailDetail> {
  return (await api.get<TrailDetail>("/trail", { params: query })).data;
}

export async function fetchTrailSuggestions(
  api: ApiClient,
  searchText: string,
): Promise<TrailSuggestion[]> {
  const params = { q: searchText };
  return (await api.get<TrailSuggestionsResponse>("/trails", { params })).data.trails;
}
