import { formatWeight, getGearTitle, getLineGrams, RANGES } from "@tareline/core";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Stepper } from "@/components/controls/Stepper";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { SwipeToRemove } from "@/components/lists/SwipeToRemove";
import { useDialogs } from "@/components/overlays/useDialogs";
import { GearRow } from "@/gear/GearRow";
import { useRemoveLine } from "@/gear/useRemoveLine";
import { WishlistTag } from "@/gear/WishlistTag";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updateRecord } from "@/store/recordActions";
import { selectUnitSystem } from "@/store/unitSystem";
import { colors, spacing } from "@/theme/tokens";
import type { KitLine } from "./kitSelectors";

export const KitLineRow = memo(function KitLineRow({ line }: { line: KitLine }): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const dispatch = useAppDispatch();
  const removeLine = useRemoveLine();
  const isCompact = useIsCompact();
  const unitSystem = useAppSelector(selectUnitSystem);

  const { kitItem, gearItem } = line;
  const name = getGearTitle(gearItem);
  const handleRemove = (): void => removeLine(kitItem, gearItem);

  function openMenu(): void {
    showMenu({
      title: name,
      items: [
        {
          icon: "pencil-outline",
          title: t("gear.editItem"),
          onPress: () => router.push(`/items/${gearItem.id}`),
        },
        {
          icon: "trash-can-outline",
          title: t("kits.removeLine"),
          isDestructive: true,
          onPress: handleRemove,
        },
      ],
    });
  }

  return (
    <SwipeToRemove itemId={line.id} label={t("common.remove")} onRemove={handleRemove}>
      <View style={[styles.row, !isCompact && styles.inlineRow]}>
        <View style={!isCompact && styles.inlineName}>
          <GearRow
            gearItem={gearItem}
            leading={null}
            value={formatWeight(getLineGrams(line), unitSystem)}
            tag={gearItem.isWishlist && <WishlistTag />}
            hasDivider={false}
            onPress={openMenu}
          />
        </View>
        <View style={isCompact && styles.stackedStepper}>
          <Stepper
            label={t("kits.quantityLabel", { name })}
            value={line.qty}
            range={RANGES.qty}
            onChange={(qty) => dispatch(updateRecord("kitItem", line.id, { qty }))}
          />
        </View>
      </View>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  inlineRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  inlineName: { flex: 1 },
  stackedStepper: { marginBottom: spacing.sm },
});
