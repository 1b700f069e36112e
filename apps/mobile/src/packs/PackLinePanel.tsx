import { formatWeight, getGearTitle, getWornQuantity, RANGES } from "@tareline/core";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Stepper } from "@/components/controls/Stepper";
import { FieldRow } from "@/components/forms/FieldRow";
import { Column } from "@/components/layout/Flex";
import { MenuRow } from "@/components/lists/MenuRow";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { OverlayHeader } from "@/components/overlays/OverlayHeader";
import { useOverlay } from "@/components/overlays/OverlayProvider";
import { getGearSubtitle } from "@/gear/gearText";
import { useRemoveLine } from "@/gear/useRemoveLine";
import { joinDetails } from "@/lib/joinDetails";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { changeQuantities, toggleConsumable, toggleWorn } from "./lineActions";
import { usePackLines } from "./usePackLines";

/** Edits one line. Changes apply at once, and the panel closes if the line is removed. */
export function PackLinePanel({ packId, lineId }: { packId: string; lineId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const removeLine = useRemoveLine();
  const { closeOverlay } = useOverlay();
  const unitSystem = useAppSelector(selectUnitSystem);
  const line = usePackLines(packId).find(({ id }) => id === lineId);

  useEffect(() => {
    if (!line) closeOverlay();
  }, [line, closeOverlay]);

  if (!line) return null;
  const { packItem, gearItem, qty } = line;
  const wornQty = getWornQuantity(line);
  const unitWeight = t("packs.line.each", { weight: formatWeight(line.weightGrams, unitSystem) });

  function openGearItem(): void {
    closeOverlay();
    router.push(`/items/${gearItem.id}`);
  }

  return (
    <>
      <OverlayHeader
        title={getGearTitle(gearItem)}
        message={joinDetails(getGearSubtitle(gearItem), unitWeight)}
      />
      <View>
        {/* The panel grows upward, so this row appears without moving the controls below it. */}
        {line.worn && qty > 1 && (
          <MenuRow title={t("packs.line.wearing", { wornQty, qty })}>
            <Stepper
              label={t("packs.line.wornQuantity")}
              value={wornQty}
              range={{ min: 1, max: qty }}
              onChange={(value) => dispatch(changeQuantities(packItem, { wornQty: value }))}
            />
          </MenuRow>
        )}
        <MenuRow title={t("packs.line.quantity")}>
          <Stepper
            label={t("packs.line.quantity")}
            value={qty}
            range={RANGES.qty}
            onChange={(value) => dispatch(changeQuantities(packItem, { qty: value }))}
          />
        </MenuRow>
        <SwitchRow
          title={t("packs.weights.worn")}
          subtitle={t("packs.line.wornHint")}
          isOn={line.worn}
          onChange={() => dispatch(toggleWorn(packItem))}
        />
        <SwitchRow
          title={t("packs.weights.consumable")}
          subtitle={t("packs.line.consumableHint")}
          isOn={line.consumable}
          onChange={() => dispatch(toggleConsumable(packItem))}
        />
      </View>
      <Column>
        <FieldRow>
          <Button variant="secondary" label={t("gear.editItem")} onPress={openGearItem} />
          <Button
            variant="danger"
            label={t("common.remove")}
            onPress={() => removeLine(packItem, gearItem)}
          />
        </FieldRow>
        <Button label={t("common.done")} onPress={closeOverlay} />
      </Column>
    </>
  );
}
