import { getGearTitle } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GearItem } from "@/api/schema.generated";
import { DeleteButton } from "@/components/controls/DeleteButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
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
  const unitSystem = useFormUnitSystem();
  const usages = useAppSelector((state) => selectGearUsages(state, gearItem.id));
  const usageNames = usages
    .map(
      ({ container, trip }) => `${container.name} (${trip?.name ?? t("common.recordTypes.kit")})`,
    )
    .join(", ");

  function saveChanges(_values: GearItemValues, changedValues: Partial<GearItemValues>): void {
    dispatch(updateRecord("gearItem", gearItem.id, changedValues));
    navigateBack();
  }

  return (
    <Screen>
      <TopBar title={t("gear.editItem")}>
        <DeleteButton
          label={t("gear.delete.action")}
          title={t("gear.delete.title", { name: getGearTitle(gearItem) })}
          message={
            usageNames
              ? t("gear.delete.messageWithUsage", { names: usageNames })
              : t("gear.delete.message")
          }
          onConfirm={() => dispatch(deleteGearItem(gearItem))}
        />
      </TopBar>
      <GearItemForm defaultValues={toGearItemInputs(gearItem, unitSystem)} onSave={saveChanges}>
        {usages.length > 0 && <GearUsageList usages={usages} />}
      </GearItemForm>
    </Screen>
  );
}
