import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { CatalogProduct } from "@/api/schema.generated";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Flex";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import { useOpenWebPage } from "@/components/useOpenWebPage";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { colors, sizes, spacing } from "@/theme/tokens";
import { listSpecRows } from "./productSpecs";

export function SpecList({ product }: { product: CatalogProduct }): ReactNode {
  const unitSystem = useAppSelector(selectUnitSystem);
  return (
    <RowGroup>
      {listSpecRows(product, unitSystem).map(({ label, value }) => (
        <Row key={label} accessible gap="lg" style={styles.row}>
          <Text color="textMuted">{label}</Text>
          <Text variant="bodyStrong" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
      {product.manufacturerUrl ? <ManufacturerLink url={product.manufacturerUrl} /> : null}
    </RowGroup>
  );
}

function ManufacturerLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  return (
    <Touchable role="link" onPress={() => openWebPage(url)}>
      <Row isJustified style={styles.row}>
        <Text variant="bodyStrong" color="accent">
          {t("catalog.manufacturerPage")}
        </Text>
        <Icon name="open-in-new" color={colors.accent} size={sizes.smallIcon} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { flex: 1, textAlign: "right" },
});
