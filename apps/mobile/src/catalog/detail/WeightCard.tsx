import type { UseQueryResult } from "@tanstack/react-query";
import { formatExactWeight, formatWeight, getWeightParts } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CatalogProduct, ProductDetail, WeightStat } from "@/api/schema.generated";
import { Card } from "@/components/Card";
import { HeroFigure } from "@/components/HeroFigure";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { useCategoryStats } from "../catalogQueries";
import { compareWithMedian, findWeightStat } from "../medians";
import { getProductTypeLabel } from "../productTypes";
import { WeightHistogram } from "./WeightHistogram";

interface WeightCardProps {
  product: CatalogProduct;
  detailQuery: UseQueryResult<ProductDetail>;
}

export function WeightCard({ product, detailQuery }: WeightCardProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { data: stats } = useCategoryStats();
  const { category, productType, weightGrams } = product;
  const { categoryStat, typeStat } = detailQuery.data ?? {
    categoryStat: findWeightStat(stats, category),
    typeStat: findWeightStat(stats, category, productType),
  };

  return (
    <Card>
      <Column gap="xxs">
        <HeroFigure
          label={t("gear.fields.weight")}
          {...getWeightParts(weightGrams, unitSystem)}
          caption={formatExactWeight(weightGrams, unitSystem)}
        />
        {categoryStat && (
          <ComparisonText group="category" weightGrams={weightGrams} weightStat={categoryStat} />
        )}
      </Column>
      <WeightHistogram query={detailQuery} />
      {typeStat && (
        <Column gap="xxs">
          <Row gap="xxs" isJustified isWrapping>
            <Text variant="eyebrow" color="textSecondary">
              {getProductTypeLabel(productType)}
            </Text>
            <Text variant="smallLabel" color="textMuted">
              {t("catalog.median", { weight: formatWeight(typeStat.medianGrams, unitSystem) })}
            </Text>
          </Row>
          <ComparisonText group="productType" weightGrams={weightGrams} weightStat={typeStat} />
        </Column>
      )}
    </Card>
  );
}

interface ComparisonTextProps {
  group: "category" | "productType";
  weightGrams: number;
  weightStat: WeightStat;
}

function ComparisonText({ group, weightGrams, weightStat }: ComparisonTextProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const comparison = compareWithMedian(weightGrams, weightStat.medianGrams);
  return (
    <Text variant={group === "category" ? "bodyStrong" : "label"} color={comparison.color}>
      {t(`catalog.${group}Comparison.${comparison.direction}`, {
        difference: formatWeight(comparison.differenceGrams, unitSystem),
        percent: comparison.percentText,
      })}
    </Text>
  );
}
