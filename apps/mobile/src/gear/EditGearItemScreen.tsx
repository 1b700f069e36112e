import { getGearTitle } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GearItem } from "@/api/schema.generated";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useDialogs } from "@/components/overlays/useDialogs";
import { navigateBack } from "@/lib/navigateBack";
import { useAppDispatch, useAppSelector, useFormUnitSystem } from "@/store/hooks";
import { updateRecord } from "@/store/recordActions";
import { GearItemForm } from "./form/GearItemForm";
import { type GearItemValues, toGearItemInputs } from "./form/gearItemSchema";
import { GearUsageList } from "./GearUsageList";
import { deleteGearItem } from "./gearActions";
import { selectGearUsages } from "./gearSelectors";

export function EditGearItemScreen({ gearItem }: { gearItem: GearItem }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmation } = useDialogs();
  const unitSystem = useFormUnitSystem();
  const usages = useAppSelector((state) => selectGearUsages(state, gearItem.id));

  function saveChanges(_values: GearItemValues, changedValues: Partial<GearItemValues>): void {
    dispatch(updateRecord("gearItem", gearItem.id, changedValues));
    navigateBack();
  }

  function confirmDeletion(): void {
    const names = usages
      .map(
        ({ container, trip }) => `${container.name} (${trip?.name ?? t("common.recordTypes.kit")})`,
      )
      .join(", ");
    showConfirmation({
      title: t("gear.delete.title", { name: getGearTitle(gearItem) }),
      message: names ? t("gear.delete.messageWithUsage", { names }) : t("gear.delete.message"),
      confirmLabel: t("gear.delete.action"),
      onConfirm: () => dispatch(deleteGearItem(gearItem)),
    });
  }

  return (
    <Screen>
      <TopBar title={t("gear.editItem")}>
        <IconButton
          icon="trash-can-outline"
          label={t("gear.delete.action")}
          onPress={confirmDeletion}
        />
      </TopBar>
      <GearItemForm defaultValues={toGearItemInputs(gearItem, unitSystem)} onSave={saveChanges}>
        {usages.length > 0 && <GearUsageList usages={usages} />}
      </GearItemForm>
    </Screen>
  );
}
