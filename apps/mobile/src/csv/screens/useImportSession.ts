import { weakMapMemoize } from "@reduxjs/toolkit";
import { selectGearItems } from "@/gear/gearSelectors";
import { useAppSelector } from "@/store/hooks";
import { buildPreview } from "../import/buildPreview";
import type { ImportOptions, ImportPreview } from "../import/types";
import { useImportFile } from "./ImportFileProvider";

/** An open file, with the user's options and the preview that they give. */
export interface ImportSession {
  fileName: string;
  options: ImportOptions;
  preview: ImportPreview;
  changeOptions(changes: ImportOptions): void;
}

/** The preview and the mapping screen are mounted together, and share one result. */
const getPreview = weakMapMemoize(buildPreview);

/** Returns null while no file is open. */
export function useImportSession(): ImportSession | null {
  const { file, options, changeOptions } = useImportFile();
  const closetItems = useAppSelector(selectGearItems);
  if (!file) return null;
  const preview = getPreview(file.table, options, closetItems);
  return { fileName: file.name, options, preview, changeOptions };
}
