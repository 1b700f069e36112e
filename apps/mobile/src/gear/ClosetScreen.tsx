import { formatWeight, sumBy } from "@tareline/core";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TitleBar } from "@/components/layout/TitleBar";
import { useDialogs } from "@/components/overlays/useDialogs";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { ClosetList } from "./ClosetList";
import { EmptyCloset } from "./EmptyCloset";
import { GearFilterBar } from "./GearFilterBar";
import { SORT_ORDERS, type SortOrder } from "./gearFilter";
import { formatCost } from "./prices";
import { useGearFilter } from "./useGearFilter";

export function ClosetScreen(): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const unitSystem = useAppSelector(selectUnitSystem);
  const [sortOrder, setSortOrder] = useState<SortOrder>("name");
  const { items, isClosetEmpty, filter, changeFilter } = useGearFilter(sortOrder);

  const totalGrams = sumBy(items, (item) => item.weightGrams);
  const summary = joinDetails(
    t("common.itemCount", { count: items.length }),
    formatWeight(totalGrams, unitSystem),
    filter.isWishlist && formatCost(items.map((gearItem) => ({ gearItem, qty: 1 }))),
  );

  function showSortMenu(): void {
    showMenu({
      title: t("gear.sort.title"),
      items: SORT_ORDERS.map((order) => ({
        title: t(`gear.sort.${order}`),
        isSelected: order === sortOrder,
        onPress: () => setSortOrder(order),
      })),
    });
  }

  /** The new item starts with the active filters' values, so that it appears in this list. */
  function openNewItem(): void {
    router.push({
      pathname: "/items/new",
      params: { isWishlist: String(filter.isWishlist), category: filter.category ?? undefined },
    });
  }

  return (
    <Screen>
      <TitleBar title={t("common.tabs.closet")} subtitle={isClosetEmpty ? null : summary}>
        {!isClosetEmpty && (
          <IconButton icon="swap-vertical" label={t("gear.sort.title")} onPress={showSortMenu} />
        )}
        <IconButton
          icon="layers-outline"
          label={t("gear.kits")}
          onPress={() => router.push("/kits")}
        />
        <IconButton icon="plus" label={t("gear.newItem")} onPress={openNewItem} />
      </TitleBar>
      {isClosetEmpty ? (
        <EmptyCloset />
      ) : (
        <>
          <GearFilterBar filter={filter} onChange={changeFilter} />
          <ClosetList items={items} filter={filter} />
        </>
      )}
    </Screen>
  );
}
