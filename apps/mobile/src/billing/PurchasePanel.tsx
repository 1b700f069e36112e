import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { Column } from "@/components/layout/Flex";
import { Notice } from "@/components/Notice";
import type { ColorName } from "@/theme/tokens";
import { OfferForm } from "./OfferForm";
import type { PurchaseResult } from "./purchases";
import type { PurchaseFlow } from "./usePurchaseFlow";

const RESULT_COLORS: Record<PurchaseResult["status"], ColorName> = {
  activated: "accent",
  activationPending: "warning",
  cancelled: "textSecondary",
  expired: "warning",
  nothingToRestore: "textSecondary",
  purchaseFailed: "danger",
  receiptRejected: "danger",
  restoreFailed: "danger",
};

/** The last request's result and the next step. A paid purchase is activated, not offered again. */
export function PurchasePanel({
  activeRequest,
  result,
  pendingPurchase,
  startRequest,
}: PurchaseFlow): ReactNode {
  const { t } = useTranslation();
  const isBusy = activeRequest !== null;
  return (
    <Column>
      {result && (
        <Notice
          color={RESULT_COLORS[result.status]}
          message={t(`billing.results.${result.status}`)}
        />
      )}
      {pendingPurchase ? (
        <Button
          label={t("billing.activate")}
          isBusy={isBusy}
          onPress={() => startRequest({ type: "activate", purchase: pendingPurchase })}
        />
      ) : (
        <OfferForm
          isBusy={isBusy}
          onSubmit={(offerId) => startRequest({ type: "purchase", offerId })}
        />
      )}
    </Column>
  );
}
