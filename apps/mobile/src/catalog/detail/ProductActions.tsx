import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CatalogProduct } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { Notice } from "@/components/Notice";
import { useAppSelector } from "@/store/hooks";
import { selectProductGearItem } from "../catalogGear";
import { useAddProduct } from "../useAddProduct";

export function ProductActions({ product }: { product: CatalogProduct }): ReactNode {
  const { t } = useTranslation();
  const gearItem = useAppSelector((state) => selectProductGearItem(state, product));
  const addToList = useAddProduct(product);
  const isOnWishlist = gearItem?.isWishlist === true;

  if (gearItem && !isOnWishlist) {
    return (
      <BottomBar>
        <Notice color="accent" icon="check-circle" message={t("catalog.owned")} />
      </BottomBar>
    );
  }

  return (
    <BottomBar>
      <Button
        variant="secondary"
        icon={isOnWishlist ? "heart" : undefined}
        label={t(isOnWishlist ? "catalog.status.wishlist" : "catalog.add.wishlist")}
        isDisabled={isOnWishlist}
        onPress={() => addToList("wishlist")}
      />
      <Button label={t("catalog.add.closet")} onPress={() => addToList("closet")} />
    </BottomBar>
  );
}
