import { useTranslation } from "react-i18next";
import type { CatalogProduct } from "@/api/schema.generated";
import { useToast } from "@/components/overlays/ToastProvider";
import { useAppDispatch } from "@/store/hooks";
import { addProduct, type GearList, undoAddProduct } from "./catalogGear";

/** Returns the function that adds `product` to a list and offers to undo it. */
export function useAddProduct(product: CatalogProduct): (list: GearList) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (list) => {
    const result = dispatch(addProduct(product, list));
    if (result.outcome === "unchanged") return;
    showToast({
      message: t(result.outcome === "moved" ? "catalog.moved" : `catalog.added.${list}`, {
        name: product.product,
      }),
      action: { label: t("common.undo"), onPress: () => dispatch(undoAddProduct(result)) },
    });
  };
}
