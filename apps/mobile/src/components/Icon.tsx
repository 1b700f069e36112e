import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactNode } from "react";
import type { ColorValue } from "react-native";
import { colors, sizes } from "@/theme/tokens";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorValue;
  size?: number;
}

/** A decorative glyph. The control or text beside it carries the accessible label. */
export function Icon({ name, color = colors.text, size = sizes.icon }: IconProps): ReactNode {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}
