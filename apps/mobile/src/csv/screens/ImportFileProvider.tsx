import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from "react";
import { useRequiredContext } from "@/lib/useRequiredContext";
import type { ImportOptions, Table } from "../import/types";

export interface ImportFile {
  name: string;
  table: Table;
}

interface ImportFileState {
  file: ImportFile | null;
  options: ImportOptions;
  openFile(file: ImportFile): void;
  closeFile(): void;
  changeOptions(changes: ImportOptions): void;
}

const ImportFileContext = createContext<ImportFileState | null>(null);

export function useImportFile(): ImportFileState {
  return useRequiredContext(ImportFileContext, "ImportFileProvider");
}

/**
 * Shares the open file between the preview and the mapping screen. The router loads every layout at
 * startup, so this module imports only types from the import pipeline.
 */
export function ImportFileProvider({ children }: PropsWithChildren): ReactNode {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [options, setOptions] = useState<ImportOptions>({});

  const state = useMemo<ImportFileState>(
    () => ({
      file,
      options,
      openFile(nextFile) {
        setFile(nextFile);
        setOptions({});
      },
      closeFile: () => setFile(null),
      changeOptions: (changes) => setOptions({ ...options, ...changes }),
    }),
    [file, options],
  );

  return <ImportFileContext value={state}>{children}</ImportFileContext>;
}
