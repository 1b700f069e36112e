import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppMark } from "@/components/AppMark";
import { Card } from "@/components/Card";
import { PillButton } from "@/components/controls/Chip";
import { Column, Row } from "@/components/layout/Flex";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { Text } from "@/components/Text";
import { openUpgrade } from "@/lib/openUpgrade";
import { useAppSelector } from "@/store/hooks";
import { sizes } from "@/theme/tokens";
import { selectFreeStatusText, selectProStatusText } from "./planText";
import { useIsPro } from "./useIsPro";

export function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const isCompact = useIsCompact();
  const statusText = useAppSelector(isPro ? selectProStatusText : selectFreeStatusText);
  return (
    <Card hasContours>
      <Row gap="md">
        {!isCompact && <AppMark size={sizes.iconTile} />}
        <Column gap="xxs" isFlexible>
          <Text variant="row">{isPro ? t("billing.proName") : t("billing.plan.free")}</Text>
          <Text variant="caption" color="textMuted">
            {statusText}
          </Text>
        </Column>
        <PillButton
          label={isPro ? t("billing.plan.details") : t("billing.plan.upgrade")}
          isFilled={!isPro}
          onPress={() => openUpgrade("settings")}
        />
      </Row>
    </Card>
  );
}
