import type { ReactNode } from "react";
import { colors, sizes } from "@/theme/tokens";
import { Icon } from "../Icon";

/** The tick box of a row that has the `checkbox` or `radio` role. */
export function CheckMark({
  isChecked,
  isDisabled,
}: {
  isChecked: boolean;
  isDisabled?: boolean;
}): ReactNode {
  return isChecked ? (
    <Icon
      name="check-circle"
      color={isDisabled ? colors.iconInactive : colors.accent}
      size={sizes.largeIcon}
    />
  ) : (
    <Icon name="circle-outline" color={colors.iconInactive} size={sizes.largeIcon} />
  );
}
