import { formatNumber } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { ChipBar } from "@/components/controls/ChipBar";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme/tokens";
import type { ImportSummary } from "../import/summarizePreview";
import { countRows, ROW_FILTERS, type RowFilter } from "./rowFilter";

interface RowFilterBarProps {
  counts: ImportSummary["counts"];
  filter: RowFilter;
  onChange(filter: RowFilter): void;
}

export function RowFilterBar({ counts, filter, onChange }: RowFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const options = ROW_FILTERS.filter(
    (option) => option === filter || countRows(counts, option) > 0,
  );
  return (
    <View style={styles.fullWidth}>
      <ChipBar>
        {options.map((option) => (
          <Chip
            key={option}
            label={joinDetails(
              t(`csv.rowFilters.${option}`),
              formatNumber(countRows(counts, option)),
            )}
            isSelected={option === filter}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.gutter } });
