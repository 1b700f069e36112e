import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { Column } from "@/components/layout/Flex";
import { Notice } from "@/components/Notice";
import type { StorePurchase } from "@/services/types";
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
export function PurchasePanel({ activeRequest, result, startRequest }: PurchaseFlow): ReactNode {
  const { t } = useTranslation();

  function renderNextStep(): ReactNode {
    if (activeRequest?.type === "activate") return renderActivateButton(activeRequest.purchase);
    if (result?.status === "activationPending") return renderActivateButton(result.purchase);
    return (
      <OfferForm
        isBusy={activeRequest !== null}
        onSubmit={(offerId) => startRequest({ type: "purchase", offerId })}
      />
    );
  }

  function renderActivateButton(purchase: StorePurchase): ReactNode {
    return (
      <Button
        label={t("billing.activate")}
        isBusy={activeRequest !== null}
        onPress={() => startRequest({ type: "activate", purchase })}
      />
    );
  }

  return (
    <Column>
      {result && (
        <Notice
          color={RESULT_COLORS[result.status]}
          message={t(`billing.results.${result.status}`)}
        />
      )}
      {renderNextStep()}
    </Column>
  );
}
