import type { ApiClient } from "./apiClient";
import type { Entitlement, ReceiptRequest } from "./schema.generated";

export async function fetchEntitlement(api: ApiClient): Promise<Entitlement> {
  return (await api.get<Entitlement>("/entitlement")).data;
}

export async function postReceipt(api: ApiClient, body: ReceiptRequest): Promise<Entitlement> {
  return (await api.post<Entitlement>("/entitlement/receipts", body)).data;
}
