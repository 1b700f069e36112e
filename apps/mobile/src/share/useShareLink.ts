import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { hasErrorCode } from "@/api/apiClient";
import { ensureShareLink, revokeShareLink } from "@/api/shareApi";
import { useAccount } from "@/sync/AccountProvider";
import type { Account } from "@/sync/account";
import { selectIsOverLimit } from "@/sync/syncSelectors";

/** Why there is no link to show. `notSynced` means that the server does not have the pack. */
export type NoLinkReason = "revoked" | "offline" | "overLimit" | "notSynced" | "failed";

type ShareState =
  { status: "loading" } | { status: "shared"; url: string } | { status: NoLinkReason };

interface ShareLinkControls {
  state: ShareState;
  requestLink(): void;
  revokeLink(): void;
  isRevoking: boolean;
  hasRevocationFailed: boolean;
}

/** Syncs first, so that the link shows the pack as it is on this device. */
async function sharePack({ api, store, syncEngine }: Account, packId: string): Promise<ShareState> {
  const hasSynced = await syncEngine.syncRecords();
  if (!hasSynced) return { status: "offline" };
  if (selectIsOverLimit(store.getState(), { type: "pack", id: packId })) {
    return { status: "overLimit" };
  }
  const { url } = await ensureShareLink(api, packId);
  return { status: "shared", url };
}

/**
 * Shares the pack on mount, and afterwards only through `requestLink`. The request is a mutation
 * because the refetch of a query would share a pack again after its link was revoked.
 */
export function useShareLink(packId: string): ShareLinkControls {
  const account = useAccount();
  const revocation = useMutation({ mutationFn: () => revokeShareLink(account.api, packId) });
  const request = useMutation({
    mutationFn: () => sharePack(account, packId),
    onMutate: revocation.reset,
  });
  const requestLink = request.mutate;
  useEffect(() => requestLink(), [requestLink]);

  function getState(): ShareState {
    if (revocation.isSuccess) return { status: "revoked" };
    if (hasErrorCode(request.error, "unreachable")) return { status: "offline" };
    if (hasErrorCode(request.error, "not_found")) return { status: "notSynced" };
    if (request.isError) return { status: "failed" };
    return request.data ?? { status: "loading" };
  }

  return {
    state: getState(),
    requestLink,
    revokeLink: revocation.mutate,
    isRevoking: revocation.isPending,
    hasRevocationFailed: revocation.isError,
  };
}
