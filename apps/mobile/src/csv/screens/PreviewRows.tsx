import { foldText, formatWeight } from "@tareline/core";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CheckMark } from "@/components/controls/CheckMark";
import { CategoryTile, IconTile } from "@/components/IconTile";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { ListRow } from "@/components/lists/ListRow";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { colors } from "@/theme/tokens";
import { describeReason } from "../import/describeReason";
import type { SkipReason } from "../import/reasons";
import type { ItemRow, SkippedRow } from "../import/types";

/** The reasons that leave the user nothing to correct. */
const INFORMATIONAL_CODES: readonly SkipReason["code"][] = [
  "totalsRow",
  "sectionHeading",
  "repeatedHeader",
  "unchecked",
];

export const SkippedListRow = memo(function SkippedListRow({
  row,
}: {
  row: SkippedRow;
}): ReactNode {
  const { t } = useTranslation();
  const isWarning = !INFORMATIONAL_CODES.includes(row.reason.code);
  const color = isWarning ? "warning" : "textMuted";
  return (
    <ListRow
      accessible
      leading={
        <IconTile
          icon={isWarning ? "alert-outline" : "minus-circle-outline"}
          color={colors[color]}
        />
      }
      title={joinDetails(t("csv.row.number", { rowNumber: row.rowNumber }), row.title)}
      subtitle={describeReason(row.reason)}
      subtitleColor={color}
      subtitleLineCount={0}
    />
  );
});

interface ItemListRowProps {
  row: ItemRow;
  isChecked: boolean;
  onToggle(rowNumber: number): void;
}

export const ItemListRow = memo(function ItemListRow({
  row,
  isChecked,
  onToggle,
}: ItemListRowProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const isCompact = useIsCompact();
  const { rowNumber, title, categoryLabel: label, item } = row;
  const category = t(`common.categories.${item.category}`);
  const isRemapped = label !== "" && foldText(label) !== foldText(category);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={!isCompact && <CategoryTile category={item.category} />}
      title={title}
      titleColor={isChecked ? "text" : "textMuted"}
      subtitle={joinDetails(
        t("csv.row.number", { rowNumber }),
        item.brand !== title && item.brand,
        isRemapped ? t("csv.row.remappedCategory", { label, category }) : category,
      )}
      subtitleLineCount={2}
      tag={<ItemAnnotations row={row} />}
      value={formatWeight(item.weightGrams, unitSystem)}
      onPress={() => onToggle(rowNumber)}
    >
      <CheckMark isChecked={isChecked} />
    </ListRow>
  );
});

function ItemAnnotations({ row: { status, item, adjustments } }: { row: ItemRow }): ReactNode {
  const { t } = useTranslation();
  const flags = joinDetails(
    item.qty === 0 && t("csv.row.closetOnly"),
    item.qty > 1 && t("csv.row.quantity", { qty: item.qty }),
    item.worn && t("csv.fields.worn"),
    item.consumable && t("csv.fields.consumable"),
    item.isWishlist && t("csv.fields.wishlist"),
  );
  return (
    <>
      {flags ? <Tag label={flags} color="textSecondary" /> : null}
      {status === "inCloset" && <Tag label={t("csv.row.inCloset")} />}
      {adjustments.length > 0 && (
        <Text variant="caption" color="warning" style={styles.adjustments}>
          {adjustments.map(describeReason).join("\n")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ adjustments: { width: "100%" } });
