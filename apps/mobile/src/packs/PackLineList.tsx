import { formatWeight, getLineGrams, sumBy } from "@tareline/core";
import { memo, type ReactElement, type ReactNode, useCallback, useMemo } from "react";
import type { Pack } from "@/api/schema.generated";
import { CategoryList } from "@/components/lists/CategoryList";
import { useAppSelector } from "@/store/hooks";
import { selectArePacksSortedByWeight } from "@/store/preferencesSlice";
import { selectUnitSystem } from "@/store/unitSystem";
import { usePullToSync } from "@/sync/usePullToSync";
import { PackLineRow } from "./PackLineRow";
import { PackListHeader } from "./PackListHeader";
import type { PackLine } from "./packSelectors";

interface PackLineListProps {
  pack: Pack;
  lines: PackLine[];
  onSummaryVisibilityChange(isVisible: boolean): void;
}

/** The scroll offset at which the summary's base weight has left the screen. */
const SUMMARY_SCROLL_OFFSET = 90;

function renderLine(line: PackLine): ReactElement {
  return <PackLineRow line={line} />;
}

export const PackLineList = memo(function PackLineList({
  pack,
  lines,
  onSummaryVisibilityChange,
}: PackLineListProps): ReactNode {
  const isSortedByWeight = useAppSelector(selectArePacksSortedByWeight);
  const unitSystem = useAppSelector(selectUnitSystem);
  const refreshProps = usePullToSync();
  const summarizeGroup = useCallback(
    (groupLines: PackLine[]) => formatWeight(sumBy(groupLines, getLineGrams), unitSystem),
    [unitSystem],
  );
  const sortedLines = useMemo(
    () =>
      isSortedByWeight
        ? [...lines].sort((left, right) => getLineGrams(right) - getLineGrams(left))
        : lines,
    [lines, isSortedByWeight],
  );

  return (
    <CategoryList
      items={sortedLines}
      renderItem={renderLine}
      summarizeGroup={summarizeGroup}
      ListHeaderComponent={<PackListHeader pack={pack} lines={lines} />}
      {...refreshProps}
      onScroll={({ nativeEvent }) =>
        onSummaryVisibilityChange(nativeEvent.contentOffset.y < SUMMARY_SCROLL_OFFSET)
      }
    />
  );
});
