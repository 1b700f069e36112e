import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "@/components/StateMessage";
import type { GearFilter } from "./gearFilter";

export function NoGearMatches({ filter }: { filter: GearFilter }): ReactNode {
  const { t } = useTranslation();
  if (filter.query !== "" || filter.category !== null) {
    return (
      <StateMessage
        icon="magnify"
        title={t("gear.noResults.title")}
        message={t("gear.noResults.message")}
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
