import { MAX_EMAIL_LENGTH } from "@tareline/core";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getErrorMessage } from "@/api/errorMessage";
import { Button } from "@/components/controls/Button";
import { InputBox } from "@/components/controls/InputBox";
import { Field } from "@/components/forms/Field";
import { Notice } from "@/components/Notice";
import { useCodeRequest } from "./signInMutations";

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

export function EmailForm(): ReactNode {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const [text, setText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = emailSchema.safeParse(text.trim()).data;
  const hasError = hasSubmitted && !email;

  function submitEmail(): void {
    setHasSubmitted(true);
    if (!email || codeRequest.isPending) return;
    codeRequest.mutate(
      { email },
      { onSuccess: () => router.push({ pathname: "/sign-in/code", params: { email } }) },
    );
  }

  return (
    <>
      <Field error={hasError ? t("auth.invalidEmail") : undefined}>
        <InputBox
          icon="email-outline"
          aria-label={t("auth.email")}
          placeholder={t("auth.email")}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitEmail}
          hasError={hasError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Field>
      {codeRequest.isError && (
        <Notice color="danger" message={getErrorMessage(codeRequest.error)} />
      )}
      <Button label={t("auth.sendCode")} isBusy={codeRequest.isPending} onPress={submitEmail} />
    </>
  );
}
