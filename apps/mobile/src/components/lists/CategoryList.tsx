import { CATEGORY_COLORS, type Category, groupByCategory } from "@tareline/core";
import { type ReactElement, type ReactNode, useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { List, type ListProps } from "./List";
import { SectionHeader } from "./SectionHeader";

interface CategorizedItem {
  id: string;
  category: Category;
}

interface GroupHeader<Item> extends CategorizedItem {
  groupItems: Item[];
}

interface CategoryListProps<Item>
  extends Omit<ListProps<Item | GroupHeader<Item>>, "data" | "renderItem"> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Returns the text at the end of a group's header, such as its subtotal. */
  summarizeGroup?(items: Item[]): string;
}

/** A virtualized list of `items` under a header for each category. */
export function CategoryList<Item extends CategorizedItem>({
  items,
  renderItem,
  summarizeGroup,
  ...props
}: CategoryListProps<Item>): ReactNode {
  const { t } = useTranslation();

  const entries = useMemo(
    () =>
      groupByCategory(items).flatMap<Item | GroupHeader<Item>>((group) => [
        { id: group.category, category: group.category, groupItems: group.items },
        ...group.items,
      ]),
    [items],
  );

  const renderEntry = useCallback(
    ({ item: entry }: { item: Item | GroupHeader<Item> }) =>
      "groupItems" in entry ? (
        <SectionHeader
          title={t(`common.categories.${entry.category}`)}
          dotColor={CATEGORY_COLORS[entry.category]}
          summary={summarizeGroup?.(entry.groupItems)}
        />
      ) : (
        renderItem(entry)
      ),
    [renderItem, summarizeGroup, t],
  );

  return (
    <List
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => ("groupItems" in entry ? "header" : "item")}
      {...props}
    />
  );
}
