import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "@/components/Tag";

/** Marks a line whose item the user does not own yet. */
export function WishlistTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t("gear.wishlist")} color="warning" />;
}
