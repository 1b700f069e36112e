import { CATEGORY_COLORS, type Category } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { List } from "@/components/lists/List";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { StateMessage } from "@/components/StateMessage";
import { usePullToSync } from "@/sync/usePullToSync";
import { ChecklistRow } from "./ChecklistRow";
import { type ChecklistFilter, useChecklistEntries } from "./useChecklistEntries";
import { useChecklistProgress } from "./useChecklistProgress";

export function ChecklistList({
  packId,
  filter,
}: {
  packId: string;
  filter: ChecklistFilter;
}): ReactNode {
  const { t } = useTranslation();
  const entries = useChecklistEntries(packId, filter);
  const refreshProps = usePullToSync();

  if (entries.length === 0) {
    return (
      <StateMessage
        icon={filter === "unpacked" ? "check-all" : "format-list-checks"}
        title={t(`checklist.empty.${filter}.title`)}
        message={t(`checklist.empty.${filter}.message`)}
      />
    );
  }
  return (
    <List
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === "header" ? (
          <CategoryHeader packId={packId} category={entry.id} />
        ) : (
          <ChecklistRow lineId={entry.id} />
        )
      }
      scrollResetKey={filter}
      {...refreshProps}
    />
  );
}

function CategoryHeader({ packId, category }: { packId: string; category: Category }): ReactNode {
  const { t } = useTranslation();
  const { packedCount, lineCount } = useChecklistProgress(packId, category);
  return (
    <SectionHeader
      title={t(`common.categories.${category}`)}
      dotColor={CATEGORY_COLORS[category]}
      summary={`${packedCount}/${lineCount}`}
    />
  );
}
