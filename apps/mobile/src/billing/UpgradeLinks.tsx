import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Touchable, type TouchableProps } from "@/components/controls/Touchable";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useOpenWebPage } from "@/components/useOpenWebPage";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectIsOffline } from "@/sync/syncSelectors";
import { sizes, spacing } from "@/theme/tokens";
import { useIsPro } from "./useIsPro";
import type { PurchaseFlow } from "./usePurchaseFlow";

const LEGAL_PAGES = ["terms", "privacy"] as const;

export function UpgradeLinks({ activeRequest, startRequest }: PurchaseFlow): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const openWebPage = useOpenWebPage();
  const isPro = useIsPro();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Row gap="xs" isWrapping style={styles.links}>
      {!isPro && !isOffline && (
        <TextLink
          label={activeRequest?.type === "restore" ? t("billing.restoring") : t("billing.restore")}
          disabled={activeRequest !== null}
          onPress={() => startRequest({ type: "restore" })}
        />
      )}
      {LEGAL_PAGES.map((page) => (
        <TextLink
          key={page}
          role="link"
          label={t(`billing.pages.${page}`)}
          onPress={() => openWebPage(`${apiUrl}/${page}`)}
        />
      ))}
    </Row>
  );
}

function TextLink({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable style={styles.link} {...props}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center" },
  link: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.sm },
});
