import { SIGN_IN_CODE_LENGTH } from "@tareline/core";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "@/api/errorMessage";
import { Button } from "@/components/controls/Button";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TopBar } from "@/components/layout/TopBar";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";
import { CodeInput } from "./CodeInput";
import { useCodeRequest, useCodeSignIn } from "./signInMutations";

export function SignInCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const signIn = useCodeSignIn();
  const codeRequest = useCodeRequest();
  const [code, setCode] = useState("");
  const error = signIn.error ?? codeRequest.error;

  function changeCode(nextCode: string): void {
    if (nextCode === code || signIn.isPending) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate({ email, code: nextCode });
  }

  function resendCode(): void {
    setCode("");
    signIn.reset();
    codeRequest.mutate({ email });
  }

  return (
    <Screen>
      <TopBar title={t("auth.code.submit")} />
      <ScrollContent contentContainerStyle={styles.content}>
        <Text variant="title" role="heading">
          {t("auth.code.title")}
        </Text>
        <Text color="textSecondary">{t("auth.code.message", { email })}</Text>
        <CodeInput code={code} onChange={changeCode} />
        {error && <Notice color="danger" message={getErrorMessage(error)} />}
        {!error && codeRequest.isSuccess && (
          <Notice color="accent" icon="email-check-outline" message={t("auth.code.resent")} />
        )}
        <Button
          label={t("auth.code.submit")}
          isBusy={signIn.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => signIn.mutate({ email, code })}
        />
        <Button
          variant="secondary"
          label={t("auth.code.resend")}
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
