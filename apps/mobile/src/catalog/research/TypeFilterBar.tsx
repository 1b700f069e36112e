import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { CatalogProduct } from "@/api/schema.generated";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Flex";
import { useDialogs } from "@/components/overlays/useDialogs";
import { Text } from "@/components/Text";
import { colors, sizes, spacing } from "@/theme/tokens";
import { getProductTypeLabel } from "../productTypes";
import { filterProducts, listTypeOptions, type ProductFilter } from "./productList";

interface TypeFilterBarProps {
  catalog: CatalogProduct[];
  filter: ProductFilter;
  /** The count of products that match `filter`. */
  productCount: number;
  onFilterChange(filter: ProductFilter): void;
}

export function TypeFilterBar({
  catalog,
  filter: { category, productType },
  productCount,
  onFilterChange,
}: TypeFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const label = productType ? getProductTypeLabel(productType) : t("catalog.allTypes");
  const color = productType ? "accent" : "textSecondary";

  function showTypeMenu(): void {
    const products = filterProducts(catalog, { category, productType: null });
    const options = [
      { productType: null, label: t("catalog.allTypes"), productCount: products.length },
      ...listTypeOptions(products),
    ];
    showMenu({
      title: t(`common.categories.${category}`),
      items: options.map((option) => ({
        title: option.label,
        subtitle: t("catalog.productCount", { count: option.productCount }),
        isSelected: option.productType === productType,
        onPress: () => onFilterChange({ category, productType: option.productType }),
      })),
    });
  }

  return (
    <Row isJustified style={styles.bar}>
      <Touchable
        aria-label={t("catalog.typeFilter", { type: label })}
        onPress={showTypeMenu}
        style={styles.button}
      >
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" color={colors[color]} size={sizes.smallIcon} />
      </Touchable>
      <Text variant="caption" color="textMuted">
        {t("catalog.productCount", { count: productCount })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter },
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
