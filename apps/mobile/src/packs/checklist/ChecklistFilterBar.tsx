import { formatNumber } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/controls/Chip";
import { ChipBar } from "@/components/controls/ChipBar";
import { joinDetails } from "@/lib/joinDetails";
import { CHECKLIST_FILTERS, type ChecklistFilter } from "./useChecklistEntries";
import { useChecklistProgress } from "./useChecklistProgress";

interface ChecklistFilterBarProps {
  packId: string;
  filter: ChecklistFilter;
  onChange(filter: ChecklistFilter): void;
}

export function ChecklistFilterBar({
  packId,
  filter,
  onChange,
}: ChecklistFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { packedCount, lineCount } = useChecklistProgress(packId);
  const countLabels = {
    all: null,
    unpacked: formatNumber(lineCount - packedCount),
    packed: formatNumber(packedCount),
  };

  return (
    <ChipBar>
      {CHECKLIST_FILTERS.map((option) => (
        <Chip
          key={option}
          label={joinDetails(t(`checklist.filters.${option}`), countLabels[option])}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipBar>
  );
}
