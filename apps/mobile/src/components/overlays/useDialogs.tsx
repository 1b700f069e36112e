import { type ReactNode, useMemo } from "react";
import { ConfirmationDialog, type ConfirmationOptions } from "./ConfirmationDialog";
import { Menu, type MenuOptions } from "./Menu";
import { NameDialog, type NameDialogOptions } from "./NameDialog";
import { useOverlay } from "./OverlayProvider";

interface Dialogs {
  showConfirmation(options: ConfirmationOptions): void;
  showNameDialog(options: NameDialogOptions): void;
  showMenu(options: MenuOptions): void;
  /** Shows `content` in a panel at the bottom. It closes itself through `useOverlay`. */
  showPanel(content: ReactNode): void;
}

export function useDialogs(): Dialogs {
  const { openOverlay } = useOverlay();
  return useMemo(
    () => ({
      showConfirmation: (options) => openOverlay("center", <ConfirmationDialog {...options} />),
      showNameDialog: (options) => openOverlay("center", <NameDialog {...options} />),
      showMenu: (options) => openOverlay("bottom", <Menu {...options} />),
      showPanel: (content) => openOverlay("bottom", content),
    }),
    [openOverlay],
  );
}
