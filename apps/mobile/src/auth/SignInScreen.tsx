import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppMark } from "@/components/AppMark";
import { Column } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";
import { useAuthState } from "./AuthProvider";
import { EmailForm } from "./EmailForm";
import { ProviderButtons } from "./ProviderButtons";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const authState = useAuthState();
  const reason = authState.status === "signedOut" ? authState.reason : null;

  return (
    <Screen hasContours>
      <ScrollContent contentContainerStyle={styles.content}>
        <AppMark />
        <Column gap="xs" style={styles.introduction}>
          <Text variant="wordmark" role="heading">
            {t("common.appName")}
          </Text>
          <Text variant="lead" color="textSecondary">
            {t("auth.tagline")}
          </Text>
        </Column>
        {reason === "sessionExpired" && <Notice message={t("auth.sessionExpired")} />}
        {reason === "accountDeleted" && (
          <Notice color="accent" icon="check-circle-outline" message={t("auth.accountDeleted")} />
        )}
        <EmailForm />
        <ProviderButtons />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  introduction: { marginBottom: spacing.xl },
});
