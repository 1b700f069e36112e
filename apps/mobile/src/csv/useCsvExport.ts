import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { useToast } from "@/components/overlays/ToastProvider";
import { selectGearItems } from "@/gear/gearSelectors";
import { selectPackLines } from "@/packs/packSelectors";
import { useServices } from "@/services/ServicesContext";
import { useAccount } from "@/sync/AccountProvider";
import { buildClosetCsv } from "./export/closetCsv";
import { buildCsvFileName } from "./export/fileName";
import { buildLighterPackCsv } from "./export/lighterPackCsv";

interface CsvFile {
  title: string;
  text: string;
  rowCount: number;
}

interface CsvExport {
  isExporting: boolean;
  exportCloset(): void;
  exportPack(pack: Pack): void;
}

/** Exports through the share sheet. A toast gives the cause if there is no file to share. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { fileService } = useServices();
  const showToast = useToast();
  const { mutate: shareFile, isPending } = useMutation({
    mutationFn: ({ title, text }: CsvFile) => fileService.shareCsv(buildCsvFileName(title), text),
    onError: () => showToast({ message: t("csv.export.failure") }),
  });

  function exportFile(file: CsvFile, emptyMessage: string): void {
    // Until the first pull completes, the file would lack rows without saying so.
    const { hasCompletedPull } = store.getState().localCopy.checkpoint;
    if (!hasCompletedPull) showToast({ message: t("csv.export.stillLoading") });
    else if (file.rowCount === 0) showToast({ message: emptyMessage });
    else shareFile(file);
  }

  function exportCloset(): void {
    const items = selectGearItems(store.getState());
    exportFile(
      { title: t("csv.export.closetTitle"), text: buildClosetCsv(items), rowCount: items.length },
      t("csv.export.emptyCloset"),
    );
  }

  function exportPack(pack: Pack): void {
    const lines = selectPackLines(store.getState(), pack.id);
    exportFile(
      { title: pack.name, text: buildLighterPackCsv(lines), rowCount: lines.length },
      t("csv.export.emptyPack"),
    );
  }

  return { isExporting: isPending, exportCloset, exportPack };
}
