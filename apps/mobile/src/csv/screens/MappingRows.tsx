import { CATEGORIES, MAX_NAME_LENGTH } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CATEGORY_ICONS } from "@/components/categoryIcons";
import { CategoryTile, IconTile } from "@/components/IconTile";
import { truncateText } from "@/lib/truncateText";
import { colors } from "@/theme/tokens";
import { assignColumnField } from "../import/columnFields";
import { type CategoryMapping, COLUMN_FIELDS, type Column } from "../import/types";
import { SelectRow } from "./SelectRow";
import type { ImportSession } from "./useImportSession";

const AUTOMATIC_CATEGORY_ICON = "auto-fix";

interface ColumnMappingRowProps {
  column: Column;
  session: ImportSession;
}

export function ColumnMappingRow({ column, session }: ColumnMappingRowProps): ReactNode {
  const { t } = useTranslation();
  const { preview, changeOptions } = session;
  const header = truncateText(column.header, MAX_NAME_LENGTH);
  return (
    <SelectRow
      title={header || t("csv.mapping.unnamedColumn", { columnNumber: column.index + 1 })}
      subtitle={column.sampleText}
      options={[
        { value: null, title: t("csv.mapping.ignoredColumn") },
        ...COLUMN_FIELDS.map((field) => ({ value: field, title: t(`csv.fields.${field}`) })),
      ]}
      selectedValue={column.field}
      onChange={(field) =>
        changeOptions({ columnFields: assignColumnField(preview.columns, column.index, field) })
      }
    />
  );
}

interface CategoryMappingRowProps {
  mapping: CategoryMapping;
  session: ImportSession;
}

export function CategoryMappingRow({ mapping, session }: CategoryMappingRowProps): ReactNode {
  const { t } = useTranslation();
  const { options, changeOptions } = session;
  return (
    <SelectRow
      leading={
        mapping.category ? (
          <CategoryTile category={mapping.category} />
        ) : (
          <IconTile icon={AUTOMATIC_CATEGORY_ICON} color={colors.textSecondary} />
        )
      }
      title={truncateText(mapping.label, MAX_NAME_LENGTH) || t("csv.mapping.noCategory")}
      subtitle={t("common.itemCount", { count: mapping.rowCount })}
      options={[
        {
          value: null,
          title: t("csv.mapping.automaticCategory"),
          subtitle: t("csv.mapping.automaticCategoryHint"),
          icon: AUTOMATIC_CATEGORY_ICON,
        },
        ...CATEGORIES.map((category) => ({
          value: category,
          title: t(`common.categories.${category}`),
          icon: CATEGORY_ICONS[category],
        })),
      ]}
      selectedValue={mapping.category}
      onChange={(category) =>
        changeOptions({
          categoryOverrides: new Map(options.categoryOverrides).set(mapping.key, category),
        })
      }
    />
  );
}
