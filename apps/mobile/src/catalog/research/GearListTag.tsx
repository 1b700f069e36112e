import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GearItem } from "@/api/schema.generated";
import { Tag } from "@/components/Tag";

/** Marks a product for which the user has `gearItem`. */
export function GearListTag({ gearItem }: { gearItem: GearItem }): ReactNode {
  const { t } = useTranslation();
  const list = gearItem.isWishlist ? "wishlist" : "closet";
  return <Tag label={t(`catalog.status.${list}`)} color="textSecondary" />;
}
