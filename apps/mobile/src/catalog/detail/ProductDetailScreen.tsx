import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "@/api/apiClient";
import type { CatalogProduct } from "@/api/schema.generated";
import { Column, Row } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TopBar } from "@/components/layout/TopBar";
import { StateMessage } from "@/components/StateMessage";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { CatalogFallback } from "../CatalogFallback";
import { useFullCatalog, useProductDetail } from "../catalogQueries";
import { ProductActions } from "./ProductActions";
import { SpecList } from "./SpecList";
import { WeightCard } from "./WeightCard";

/** A longer name takes a smaller font, so that the weight stays on the first screen. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function ProductDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useProductDetail(id);
  const { data: catalog } = useFullCatalog();
  const product = detailQuery.data ?? catalog?.find((entry) => entry.id === id);
  const isNotFound =
    hasErrorCode(detailQuery.error, "not_found") ||
    hasErrorCode(detailQuery.error, "invalid_request");

  if (isNotFound || !product) {
    return (
      <Screen>
        <TopBar title={t("catalog.product")} />
        {isNotFound ? (
          <StateMessage
            icon="magnify-close"
            title={t("catalog.notFound.title")}
            message={t("catalog.notFound.message")}
          />
        ) : (
          <CatalogFallback error={detailQuery.error} onRetry={detailQuery.refetch} />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar title={t(`common.categories.${product.category}`)} />
      <ScrollContent>
        <ProductHeading product={product} />
        <WeightCard product={product} detailQuery={detailQuery} />
        <SpecList product={product} />
      </ScrollContent>
      <ProductActions product={product} />
    </Screen>
  );
}

function ProductHeading({ product }: { product: CatalogProduct }): ReactNode {
  const { t } = useTranslation();
  const isLongName = product.product.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Column gap="xs">
      <Text variant="eyebrow" color="accent">
        {product.brand}
      </Text>
      <Text variant={isLongName ? "heading" : "title"} role="heading">
        {product.product}
      </Text>
      {product.verified && (
        <Row isWrapping>
          <Tag label={t("catalog.verified")} />
          <Text variant="caption" color="textMuted">
            {t("catalog.verifiedMeaning")}
          </Text>
        </Row>
      )}
    </Column>
  );
}
