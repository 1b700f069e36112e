import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { Column } from "../layout/Flex";
import { OverlayHeader } from "./OverlayHeader";
import { useOverlay } from "./OverlayProvider";

export interface ConfirmationOptions {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
}: ConfirmationOptions): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();

  function handleConfirm(): void {
    closeOverlay();
    onConfirm();
  }

  return (
    <>
      <OverlayHeader title={title} message={message} />
      <Column gap="sm">
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={handleConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t("common.cancel")}
          onPress={closeOverlay}
        />
      </Column>
    </>
  );
}
