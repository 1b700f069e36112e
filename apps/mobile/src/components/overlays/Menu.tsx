import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { CheckMark } from "../controls/CheckMark";
import type { IconName } from "../Icon";
import { MenuRow } from "../lists/MenuRow";
import { OverlayHeader } from "./OverlayHeader";
import { useOverlay } from "./OverlayProvider";

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Set on every item of a menu that chooses one value. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

export function Menu({ title, items }: MenuOptions): ReactNode {
  const { closeOverlay } = useOverlay();

  function selectItem(item: MenuItem): void {
    closeOverlay();
    item.onPress();
  }

  return (
    <>
      <OverlayHeader title={title} />
      <View style={styles.items}>
        {items.map((item, index) => (
          <MenuRow
            // biome-ignore lint/suspicious/noArrayIndexKey: an open menu's items never change, and titles may repeat.
            key={index}
            role={item.isSelected === undefined ? "button" : "radio"}
            aria-checked={item.isSelected}
            title={item.title}
            titleColor={item.isDestructive ? "danger" : "text"}
            subtitle={item.subtitle}
            icon={item.icon}
            onPress={() => selectItem(item)}
          >
            {item.isSelected !== undefined && <CheckMark isChecked={item.isSelected} />}
          </MenuRow>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ items: { marginVertical: -spacing.sm } });
