import { useCallback, useMemo, useRef, useState } from "react";
import { useTierLimit } from "@/billing/limits";
import { getDefaultCurrency } from "@/gear/defaultCurrency";
import { playSelectionHaptic } from "@/lib/haptics";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch } from "@/store/hooks";
import { saveRecords } from "@/store/recordActions";
import type { RecordDraft } from "@/store/records";
import { getTodayDate } from "@/trips/tripDates";
import { buildDrafts } from "../import/buildDrafts";
import { type ImportSummary, summarizePreview } from "../import/summarizePreview";
import type { ImportSession } from "./useImportSession";

export interface ImportResult {
  summary: ImportSummary;
  pack?: RecordDraft<"pack">;
}

export interface ImportSelection {
  summary: ImportSummary;
  uncheckedRowNumbers: ReadonlySet<number>;
  shouldCreatePack: boolean;
  isPackLimitReached: boolean;
  toggleRow(rowNumber: number): void;
  togglePack(): void;
  /** Saves the selection. Later calls do nothing. */
  confirmImport(): void;
}

/** Holds what the user chooses to import from a preview: which rows, and whether also a pack. */
export function useImportSelection(
  { fileName, preview }: ImportSession,
  onImport: (result: ImportResult) => void,
): ImportSelection {
  const dispatch = useAppDispatch();
  const { generateId } = useServices();
  const { isLimitReached, runWithinLimit } = useTierLimit("pack");
  const [uncheckedRowNumbers, setUncheckedRowNumbers] = useState<ReadonlySet<number>>(new Set());
  const [isPackRequested, setIsPackRequested] = useState(true);
  const hasImportedRef = useRef(false);

  const shouldCreatePack = preview.canCreatePack && isPackRequested && !isLimitReached;
  const summary = useMemo(
    () => summarizePreview(preview, uncheckedRowNumbers),
    [preview, uncheckedRowNumbers],
  );

  const toggleRow = useCallback((rowNumber: number) => {
    playSelectionHaptic();
    setUncheckedRowNumbers((previous) => {
      const rowNumbers = new Set(previous);
      if (rowNumbers.has(rowNumber)) rowNumbers.delete(rowNumber);
      else rowNumbers.add(rowNumber);
      return rowNumbers;
    });
  }, []);

  function confirmImport(): void {
    if (hasImportedRef.current) return;
    hasImportedRef.current = true;
    const drafts = buildDrafts(summary.itemRows, {
      generateId,
      todayDate: getTodayDate(),
      defaultCurrency: getDefaultCurrency(),
      fileName,
      shouldCreatePack,
    });
    dispatch(saveRecords(drafts));
    onImport({ summary, pack: drafts.find((draft) => draft.type === "pack") });
  }

  return {
    summary,
    uncheckedRowNumbers,
    shouldCreatePack,
    isPackLimitReached: isLimitReached,
    toggleRow,
    togglePack: () => runWithinLimit(() => setIsPackRequested(!isPackRequested)),
    confirmImport,
  };
}
