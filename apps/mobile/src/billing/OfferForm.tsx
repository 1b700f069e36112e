import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { Row } from "@/components/layout/Flex";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectIsOffline } from "@/sync/syncSelectors";
import { useManualSync } from "@/sync/useManualSync";
import { OfferCard } from "./OfferCard";
import { OffersSkeleton } from "./OffersSkeleton";

interface OfferFormProps {
  isBusy: boolean;
  onSubmit(offerId: string): void;
}

/** The store's offers with the Subscribe button, or the reason why there are none. */
export function OfferForm({ isBusy, onSubmit }: OfferFormProps): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const { isSyncing, startSync } = useManualSync();
  const [selectedOfferId, setSelectedOfferId] = useState<string | null>(null);
  const {
    data: offers,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ["billingOffers"],
    queryFn: () => billing.getOffers(),
    enabled: !isOffline,
    // A cached price could differ from the one that the store charges.
    gcTime: 0,
  });

  if (isOffline) {
    return (
      <>
        <Notice icon="cloud-off-outline" message={t("billing.offline")} />
        <Button
          variant="secondary"
          label={t("common.retry")}
          isBusy={isSyncing}
          onPress={startSync}
        />
      </>
    );
  }
  if (isPending) return <OffersSkeleton />;
  if (!offers) {
    return (
      <>
        <Notice color="danger" message={t("billing.offers.failed")} />
        <Button variant="secondary" label={t("common.retry")} onPress={refetch} />
      </>
    );
  }

  const selectedOffer = offers.find((offer) => offer.id === selectedOfferId) ?? offers[0];
  if (!selectedOffer) {
    return <Notice icon="clock-outline" color="textSecondary" message={t("billing.offers.none")} />;
  }
  return (
    <>
      <Row gap="md" role="radiogroup" aria-label={t("billing.offers.label")}>
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            isSelected={offer === selectedOffer}
            isDisabled={isBusy}
            onPress={() => setSelectedOfferId(offer.id)}
          />
        ))}
      </Row>
      <Button
        label={t("billing.subscribe")}
        isBusy={isBusy}
        onPress={() => onSubmit(selectedOffer.id)}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t(`billing.offers.renewal.${selectedOffer.period}`, { price: selectedOffer.displayPrice })}
      </Text>
    </>
  );
}
