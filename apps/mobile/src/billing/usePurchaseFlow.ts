import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/overlays/ToastProvider";
import { navigateBack } from "@/lib/navigateBack";
import { useServices } from "@/services/ServicesContext";
import type { StorePurchase } from "@/services/types";
import { useAccount } from "@/sync/AccountProvider";
import { activatePurchase, type PurchaseResult, purchaseOffer, restorePurchase } from "./purchases";

type PurchaseRequest =
  | { type: "purchase"; offerId: string }
  | { type: "restore" }
  | { type: "activate"; purchase: StorePurchase };

export interface PurchaseFlow {
  /** The request in progress. */
  activeRequest: PurchaseRequest | null;
  /** The result of the last request, until the next one starts. */
  result: PurchaseResult | undefined;
  /** A purchase that the store accepted and the server has yet to confirm. */
  pendingPurchase: StorePurchase | null;
  startRequest(request: PurchaseRequest): void;
}

/** Runs one purchase request at a time, and closes the screen once a request activates Pro. */
export function usePurchaseFlow(): PurchaseFlow {
  const { t } = useTranslation();
  const account = useAccount();
  const { billing } = useServices();
  const showToast = useToast();
  const mutation = useMutation({ mutationFn: runRequest });
  const activeRequest = mutation.isPending ? mutation.variables : null;
  const result = mutation.data;

  function runRequest(request: PurchaseRequest): Promise<PurchaseResult> {
    switch (request.type) {
      case "purchase":
        return purchaseOffer(account, billing, request.offerId);
      case "restore":
        return restorePurchase(account, billing);
      case "activate":
        return activatePurchase(account, request.purchase);
    }
  }

  function closeIfActivated({ status }: PurchaseResult): void {
    if (status !== "activated") return;
    showToast({ message: t("billing.results.activated") });
    navigateBack();
  }

  function getPendingPurchase(): StorePurchase | null {
    if (activeRequest?.type === "activate") return activeRequest.purchase;
    return result?.status === "activationPending" ? result.purchase : null;
  }

  return {
    activeRequest,
    result,
    pendingPurchase: getPendingPurchase(),
    startRequest(request) {
      // A callback passed to `mutate` is skipped after unmount, so it cannot close another screen.
      if (!mutation.isPending) mutation.mutate(request, { onSuccess: closeIfActivated });
    },
  };
}
