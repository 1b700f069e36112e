import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/api/errorMessage";
import { useAuthManager } from "@/auth/AuthProvider";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useToast } from "@/components/overlays/ToastProvider";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useAccount } from "@/sync/AccountProvider";
import { selectUnsyncedCount } from "@/sync/syncSelectors";
import { useManualSync } from "@/sync/useManualSync";

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const authManager = useAuthManager();
  const showToast = useToast();
  const { showConfirmation } = useDialogs();
  const { isSyncing, startSync } = useManualSync();
  const deletion = useMutation({
    mutationFn: () => authManager.deleteAccount(account),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  async function syncAndSignOut(): Promise<void> {
    await startSync();
    const unsyncedCount = selectUnsyncedCount(account.store.getState());
    if (unsyncedCount === 0) return authManager.signOut(account);
    showConfirmation({
      title: t("settings.signOut.title", { count: unsyncedCount }),
      message: t("settings.signOut.message"),
      confirmLabel: t("settings.signOut.action"),
      onConfirm: () => authManager.signOut(account),
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: t("settings.deleteAccount.title"),
      message: t("settings.deleteAccount.message"),
      confirmLabel: t("settings.deleteAccount.confirm"),
      onConfirm: deletion.mutate,
    });
  }

  return (
    <RowGroup>
      <MenuRow
        icon="logout"
        title={t("settings.signOut.action")}
        isBusy={isSyncing}
        onPress={syncAndSignOut}
      />
      <MenuRow
        icon="trash-can-outline"
        title={t("settings.deleteAccount.action")}
        titleColor="danger"
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
