import { UNIT_SYSTEMS } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { saveUnitSystem, selectUnitSystem } from "@/store/unitSystem";
import { useAccount } from "@/sync/AccountProvider";

export function UnitSwitch({ isAbbreviated }: { isAbbreviated?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const dispatch = useAppDispatch();
  const unitSystem = useAppSelector(selectUnitSystem);
  const options = UNIT_SYSTEMS.map((value) => ({
    value,
    label: isAbbreviated ? t(`settings.unitSymbols.${value}`) : t(`settings.unitSystems.${value}`),
  }));

  return (
    <SegmentedControl
      label={t("settings.units")}
      options={options}
      value={unitSystem}
      onChange={(value) => dispatch(saveUnitSystem(user.id, value))}
    />
  );
}
