import { formatWeight, getGearTitle, getLineGrams, getWornQuantity } from "@tareline/core";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PillButton } from "@/components/controls/Chip";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { ListRow } from "@/components/lists/ListRow";
import { SwipeToRemove } from "@/components/lists/SwipeToRemove";
import { useDialogs } from "@/components/overlays/useDialogs";
import { Text } from "@/components/Text";
import { getGearSubtitle } from "@/gear/gearText";
import { useRemoveLine } from "@/gear/useRemoveLine";
import { WishlistTag } from "@/gear/WishlistTag";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { colors, spacing } from "@/theme/tokens";
import { FlagToggle } from "./FlagToggle";
import { toggleConsumable, toggleWorn } from "./lineActions";
import { PackLinePanel } from "./PackLinePanel";
import type { PackLine } from "./packSelectors";

export const PackLineRow = memo(function PackLineRow({ line }: { line: PackLine }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const removeLine = useRemoveLine();
  const isCompact = useIsCompact();
  const { showPanel } = useDialogs();
  const unitSystem = useAppSelector(selectUnitSystem);

  const { packItem, gearItem, qty } = line;
  const name = getGearTitle(gearItem);
  const wornQty = getWornQuantity(line);
  const isPartlyWorn = wornQty > 0 && wornQty < qty;
  const openPanel = (): void =>
    showPanel(<PackLinePanel packId={packItem.packId} lineId={line.id} />);

  return (
    <SwipeToRemove
      itemId={line.id}
      label={t("common.remove")}
      onRemove={() => removeLine(packItem, gearItem)}
    >
      <View style={[styles.row, !isCompact && styles.inlineRow]}>
        <View style={!isCompact && styles.inlineName}>
          <ListRow
            title={name}
            subtitle={
              isPartlyWorn ? t("packs.line.wearing", { wornQty, qty }) : getGearSubtitle(gearItem)
            }
            tag={gearItem.isWishlist && <WishlistTag />}
            hasDivider={false}
            onPress={openPanel}
          />
        </View>
        <View style={[styles.controls, isCompact && styles.stackedControls]}>
          <FlagToggle
            icon="tshirt-crew-outline"
            activeIcon="tshirt-crew"
            label={t("packs.line.wornLabel", { name })}
            isOn={line.worn}
            onToggle={() => dispatch(toggleWorn(packItem))}
          />
          <FlagToggle
            icon="food-apple-outline"
            activeIcon="food-apple"
            label={t("packs.line.consumableLabel", { name })}
            isOn={line.consumable}
            onToggle={() => dispatch(toggleConsumable(packItem))}
          />
          <PillButton
            label={`×${qty}`}
            aria-label={t("packs.line.quantityLabel", { qty, name })}
            color="textSecondary"
            onPress={openPanel}
          />
          <Text
            variant="bodyStrong"
            isTabular
            style={[styles.weight, isCompact && styles.stackedWeight]}
          >
            {formatWeight(getLineGrams(line), unitSystem)}
          </Text>
        </View>
      </View>
    </SwipeToRemove>
  );
});

const WEIGHT_COLUMN_WIDTH = 64;

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  inlineRow: { flexDirection: "row", alignItems: "center" },
  inlineName: { flex: 1 },
  controls: { flexDirection: "row", alignItems: "center" },
  // In the inline layout, Yoga would let a growing child take the name's width.
  stackedWeight: { flexGrow: 1 },
  stackedControls: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  weight: {
    minWidth: WEIGHT_COLUMN_WIDTH,
    paddingLeft: spacing.xs,
    textAlign: "right",
  },
});
