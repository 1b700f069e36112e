import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/api/errorMessage";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useServices } from "@/services/ServicesContext";
import { useProviderSignIn } from "./signInMutations";

export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const { identityProviders } = useServices();
  const signIn = useProviderSignIn();
  if (identityProviders.length === 0) return null;

  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {t("auth.or")}
      </Text>
      {identityProviders.map((provider) => (
        <Button
          key={provider.id}
          variant="secondary"
          icon={provider.icon}
          label={provider.buttonLabel}
          isBusy={signIn.isPending && signIn.variables === provider}
          isDisabled={signIn.isPending && signIn.variables !== provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      {signIn.isError && <Notice color="danger" message={getErrorMessage(signIn.error)} />}
    </>
  );
}
