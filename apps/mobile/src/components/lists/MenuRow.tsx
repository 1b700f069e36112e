import type { PropsWithChildren, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { type ColorName, colors } from "@/theme/tokens";
import { Icon, type IconName } from "../Icon";
import { ListRow, type ListRowProps } from "./ListRow";

export interface MenuRowProps extends Omit<ListRowProps, "leading" | "hasDivider"> {
  icon?: IconName;
  iconColor?: ColorName;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isBusy?: boolean;
}

/** A row of a `RowGroup` or a menu. */
export function MenuRow({
  icon,
  iconColor = "textMuted",
  hasChevron,
  isBusy,
  children,
  ...props
}: PropsWithChildren<MenuRowProps>): ReactNode {
  return (
    <ListRow
      leading={icon && <Icon name={icon} color={colors[iconColor]} />}
      hasDivider={false}
      subtitleLineCount={0}
      aria-busy={isBusy}
      isDisabled={isBusy}
      {...props}
    >
      {children}
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        hasChevron && <Icon name="chevron-right" color={colors.textMuted} />
      )}
    </ListRow>
  );
}
