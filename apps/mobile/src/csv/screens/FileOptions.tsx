import { WEIGHT_UNITS } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/layout/Flex";
import { RowGroup } from "@/components/lists/RowGroup";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { Notice } from "@/components/Notice";
import { describeReason } from "../import/describeReason";
import { DECIMAL_MARKS } from "../import/types";
import { SelectRow } from "./SelectRow";
import type { ImportSession } from "./useImportSession";

/** The options that apply to the whole file, below the question that is still open. */
export function FileOptions({ preview, options, changeOptions }: ImportSession): ReactNode {
  const { t } = useTranslation();
  const defaultOption = { value: undefined, title: t("csv.mapping.fromFile") };
  return (
    <Column>
      {preview.question && <Notice message={describeReason(preview.question)} />}
      <RowGroup>
        <SwitchRow
          title={t("csv.mapping.header")}
          subtitle={t("csv.mapping.headerHint")}
          isOn={preview.hasHeader}
          onChange={(hasHeader) => changeOptions({ hasHeader })}
        />
        <SelectRow
          title={t("csv.fields.unit")}
          subtitle={t("csv.mapping.unitHint")}
          hasDivider={false}
          options={[
            defaultOption,
            ...WEIGHT_UNITS.map((unit) => ({ value: unit, title: t(`csv.units.${unit}`) })),
          ]}
          selectedValue={options.unit}
          onChange={(unit) => changeOptions({ unit })}
        />
        <SelectRow
          title={t("csv.mapping.decimalMark")}
          subtitle={t("csv.mapping.decimalMarkHint")}
          hasDivider={false}
          options={[
            defaultOption,
            ...DECIMAL_MARKS.map(({ name, mark }) => ({
              value: mark,
              title: t(`csv.decimalMarks.${name}`),
            })),
          ]}
          selectedValue={options.decimalMark}
          onChange={(decimalMark) => changeOptions({ decimalMark })}
        />
      </RowGroup>
    </Column>
  );
}
