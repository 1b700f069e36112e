import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { joinDetails } from "@/lib/joinDetails";
import { FirstPullGate } from "@/sync/FirstPullGate";
import { FileStep } from "./FileStep";
import { useImportFile } from "./ImportFileProvider";
import { PreviewStep } from "./PreviewStep";
import { SummaryStep } from "./SummaryStep";
import { type FilePicker, useFilePicker } from "./useFilePicker";
import type { ImportResult } from "./useImportSelection";
import { useImportSession } from "./useImportSession";

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { openFile, closeFile } = useImportFile();
  const filePicker = useFilePicker(openFile);
  const session = useImportSession();
  const subtitle = session
    ? joinDetails(session.fileName, t(`csv.formats.${session.preview.format}`))
    : undefined;

  function replaceFile(): void {
    closeFile();
    filePicker.pickFile();
  }

  return (
    <Screen>
      <TopBar title={t("csv.title")} subtitle={subtitle}>
        {session && (
          <IconButton
            icon="folder-open-outline"
            label={t("csv.file.chooseAnother")}
            onPress={replaceFile}
          />
        )}
      </TopBar>
      <CurrentStep filePicker={filePicker} />
    </Screen>
  );
}

function CurrentStep({ filePicker }: { filePicker: FilePicker }): ReactNode {
  const { closeFile } = useImportFile();
  const session = useImportSession();
  const [result, setResult] = useState<ImportResult | null>(null);

  function showSummary(importResult: ImportResult): void {
    closeFile();
    setResult(importResult);
  }

  if (result) return <SummaryStep {...result} />;
  if (session) return <PreviewStep session={session} onImport={showSummary} />;
  // Rows are matched against the closet, so importing into a partial one would duplicate gear.
  return (
    <FirstPullGate>
      <FileStep {...filePicker} />
    </FirstPullGate>
  );
}
