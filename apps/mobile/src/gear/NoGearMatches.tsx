import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "@/components/StateMessage";
import { useAppSelector } from "@/store/hooks";
import { filterGearItems, type GearFilter } from "./gearFilter";
import { selectGearItems } from "./gearSelectors";

export function NoGearMatches({ filter }: { filter: GearFilter }): ReactNode {
  const { t } = useTranslation();
  const allItems = useAppSelector(selectGearItems);
  if (filter.query !== "" || filter.category !== null) {
    const otherCount = filterGearItems(allItems, {
      ...filter,
      isWishlist: !filter.isWishlist,
    }).length;
    return (
      <StateMessage
        icon="magnify"
        title={t("gear.noResults.title")}
        message={
          otherCount > 0
            ? t(`gear.noResults.${filter.isWishlist ? "owned" : "wishlist"}`, { count: otherCount })
            : t("gear.noResults.message")
        }
      />
    );
  }
  if (filter.isWishlist) {
    return (
      <StateMessage
        icon="heart-outline"
        title={t("gear.noWishlist.title")}
        message={t("gear.noWishlist.message")}
      />
    );
  }
  return (
    <StateMessage icon="tent" title={t("gear.noOwned.title")} message={t("gear.noOwned.message")} />
  );
}
