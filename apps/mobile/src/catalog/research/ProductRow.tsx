import { formatWeight } from "@tareline/core";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CatalogProduct, WeightStat } from "@/api/schema.generated";
import { CheckMark } from "@/components/controls/CheckMark";
import { IconButton } from "@/components/controls/IconButton";
import { Column, Row } from "@/components/layout/Flex";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { colors, sizes } from "@/theme/tokens";
import { selectProductGearItem } from "../catalogGear";
import { compareWithMedian } from "../medians";
import { getProductTypeLabel } from "../productTypes";
import { useAddProduct } from "../useAddProduct";
import { GearListTag } from "./GearListTag";

interface ProductRowProps {
  product: CatalogProduct;
  /** The group whose median the product is compared with. */
  weightStat: WeightStat | null;
  isTypeFiltered?: boolean;
}

export const ProductRow = memo(function ProductRow({
  product,
  weightStat,
  isTypeFiltered,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const unitSystem = useAppSelector(selectUnitSystem);
  const gearItem = useAppSelector((state) => selectProductGearItem(state, product));
  const addToList = useAddProduct(product);
  const comparison = weightStat && compareWithMedian(product.weightGrams, weightStat.medianGrams);
  const isTypeVisible = !isTypeFiltered && !isCompact && !gearItem;

  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <ListRow
          title={product.product}
          subtitle={joinDetails(
            product.brand,
            isTypeVisible && getProductTypeLabel(product.productType),
          )}
          tag={gearItem && <GearListTag gearItem={gearItem} />}
          hasDivider={false}
          onPress={() => router.push(`/products/${product.id}`)}
        >
          <Column gap="xxs" style={styles.figures}>
            <Text variant="bodyStrong" isTabular>
              {formatWeight(product.weightGrams, unitSystem)}
            </Text>
            {comparison && (
              <Text variant="smallLabel" color={comparison.color}>
                {t(`catalog.shortComparison.${comparison.direction}`, {
                  percent: comparison.percentText,
                })}
              </Text>
            )}
          </Column>
        </ListRow>
      </Column>
      <View style={styles.action}>
        {gearItem && !gearItem.isWishlist ? (
          <CheckMark isChecked />
        ) : (
          <IconButton
            icon="plus"
            label={t("catalog.add.named", { name: product.product })}
            onPress={() => addToList("closet")}
          />
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  figures: { alignItems: "flex-end" },
  action: { width: sizes.touchTarget, alignItems: "center" },
});
