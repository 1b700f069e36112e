import { type Href, router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Pack } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { BottomBar } from "@/components/layout/BottomBar";
import { Row } from "@/components/layout/Flex";
import { SheetScreen } from "@/components/layout/SheetScreen";
import { useToast } from "@/components/overlays/ToastProvider";
import { GearPicker } from "@/gear/GearPicker";
import { KitPicker } from "@/kits/KitPicker";
import { insertKits } from "@/kits/kitInsertion";
import { describeInsertion } from "@/kits/kitText";
import { joinDetails } from "@/lib/joinDetails";
import { navigateBack } from "@/lib/navigateBack";
import { useSelection } from "@/lib/useSelection";
import { useAppDispatch } from "@/store/hooks";
import { saveRecords } from "@/store/recordActions";
import { spacing } from "@/theme/tokens";
import { addGearToPack } from "./lineActions";
import { usePackLines } from "./usePackLines";

type GearSource = "closet" | "kits";

/** Owns both selections, so that switching between Closet and Kits loses neither. */
export function AddGearScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [source, setSource] = useState<GearSource>("closet");
  const gearSelection = useSelection();
  const kitSelection = useSelection();
  const lines = usePackLines(pack.id);
  const addedIds = useMemo(() => new Set(lines.map((line) => line.gearItem.id)), [lines]);

  const gearCount = gearSelection.selectedIds.length;
  const kitCount = kitSelection.selectedIds.length;

  function addSelection(): void {
    if (kitCount === 0) {
      dispatch(addGearToPack(pack.id, gearSelection.selectedIds));
      return;
    }
    const result = dispatch(
      insertKits(pack.id, kitSelection.selectedIds, gearSelection.selectedIds),
    );
    showToast({
      message: describeInsertion(result),
      action: { label: t("common.undo"), onPress: () => dispatch(saveRecords(result.undoDrafts)) },
    });
  }

  function confirmSelection(): void {
    addSelection();
    navigateBack();
  }

  /** `href` replaces the sheet, so the selected gear is added first. Kits, which raise quantities, are not. */
  function openScreen(href: Href): void {
    dispatch(addGearToPack(pack.id, gearSelection.selectedIds));
    router.replace(href);
  }

  function getConfirmLabel(): string {
    if (kitCount === 0) return t("gear.picker.confirm", { count: gearCount });
    if (gearCount === 0) return t("kits.picker.confirm", { count: kitCount });
    return t("kits.picker.confirmWithItems", {
      kits: t("kits.kitCount", { count: kitCount }),
      items: t("common.itemCount", { count: gearCount }),
    });
  }

  return (
    <SheetScreen title={t("packs.addGear")} subtitle={pack.name}>
      <Row style={styles.sources}>
        <SegmentedControl<GearSource>
          label={t("kits.picker.source")}
          options={[
            { value: "closet", label: appendCount(t("common.tabs.closet"), gearCount) },
            { value: "kits", label: appendCount(t("gear.kits"), kitCount) },
          ]}
          value={source}
          onChange={setSource}
        />
      </Row>
      {source === "closet" ? (
        <GearPicker addedIds={addedIds} selection={gearSelection} />
      ) : (
        <KitPicker addedIds={addedIds} selection={kitSelection} />
      )}
      <BottomBar>
        {source === "closet" ? (
          <Button
            variant="secondary"
            icon="plus"
            label={t("gear.newItem")}
            onPress={() => openScreen(`/packs/${pack.id}/new-item`)}
          />
        ) : (
          <Button
            variant="secondary"
            label={t("kits.manage")}
            onPress={() => openScreen("/kits")}
          />
        )}
        <Button
          label={getConfirmLabel()}
          isDisabled={gearCount + kitCount === 0}
          onPress={confirmSelection}
        />
      </BottomBar>
    </SheetScreen>
  );
}

function appendCount(label: string, selectedCount: number): string {
  return joinDetails(label, selectedCount > 0 && String(selectedCount));
}

const styles = StyleSheet.create({ sources: { paddingHorizontal: spacing.gutter } });
