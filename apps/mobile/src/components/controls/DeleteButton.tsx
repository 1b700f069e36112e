import type { ReactNode } from "react";
import type { ConfirmationOptions } from "../overlays/ConfirmationDialog";
import { useDialogs } from "../overlays/useDialogs";
import { IconButton } from "./IconButton";

interface DeleteButtonProps extends Pick<ConfirmationOptions, "title" | "message" | "onConfirm"> {
  /** Names both this button and the one that confirms. */
  label: string;
}

/** A top bar's delete action. It asks for confirmation with `title` and `message`. */
export function DeleteButton({ label, ...confirmation }: DeleteButtonProps): ReactNode {
  const { showConfirmation } = useDialogs();
  return (
    <IconButton
      icon="trash-can-outline"
      label={label}
      onPress={() => showConfirmation({ ...confirmation, confirmLabel: label })}
    />
  );
}
