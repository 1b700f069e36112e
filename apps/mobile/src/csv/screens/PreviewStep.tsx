import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { Column } from "@/components/layout/Flex";
import { List } from "@/components/lists/List";
import { ImportStats } from "./ImportStats";
import { PreviewOptions } from "./PreviewOptions";
import { ItemListRow, SkippedListRow } from "./PreviewRows";
import { QuestionPrompt } from "./QuestionPrompt";
import { RowFilterBar } from "./RowFilterBar";
import { filterRows, type RowFilter } from "./rowFilter";
import { type ImportResult, type ImportSelection, useImportSelection } from "./useImportSelection";
import type { ImportSession } from "./useImportSession";

interface PreviewStepProps {
  session: ImportSession;
  onImport(result: ImportResult): void;
}

export function PreviewStep({ session, onImport }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { preview, changeOptions } = session;
  const selection = useImportSelection(session, onImport);
  const { summary, uncheckedRowNumbers, toggleRow } = selection;
  const [filter, setFilter] = useState<RowFilter>("all");
  const rows = useMemo(
    () => filterRows(preview.rows, filter, uncheckedRowNumbers),
    [preview.rows, filter, uncheckedRowNumbers],
  );

  if (preview.question) {
    return <QuestionPrompt question={preview.question} onAnswer={changeOptions} />;
  }

  const header = (
    <Column gap="sm">
      <ImportStats summary={summary} addedLabel={t("csv.rowFilters.ready")} />
      <PreviewOptions preview={preview} selection={selection} />
      <RowFilterBar counts={summary.counts} filter={filter} onChange={setFilter} />
    </Column>
  );

  return (
    <>
      <List
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        getItemType={(row) => row.status}
        renderItem={({ item: row }) =>
          row.status === "skipped" ? (
            <SkippedListRow row={row} />
          ) : (
            <ItemListRow
              row={row}
              isChecked={!uncheckedRowNumbers.has(row.rowNumber)}
              onToggle={toggleRow}
            />
          )
        }
        ListHeaderComponent={header}
      />
      <BottomBar>
        <ConfirmButton {...selection} />
      </BottomBar>
    </>
  );
}

function ConfirmButton({ summary, shouldCreatePack, confirmImport }: ImportSelection): ReactNode {
  const { t } = useTranslation();
  if (summary.addedCount > 0) {
    const label = t("csv.preview.confirm", { count: summary.addedCount });
    return <Button label={label} onPress={confirmImport} />;
  }
  const isPackOnly = shouldCreatePack && summary.counts.inCloset > 0;
  return (
    <Button
      label={isPackOnly ? t("csv.preview.confirmPackOnly") : t("csv.preview.nothingToImport")}
      isDisabled={!isPackOnly}
      onPress={confirmImport}
    />
  );
}
