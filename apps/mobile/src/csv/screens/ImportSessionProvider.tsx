import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from "react";
import { selectGearItems } from "@/gear/gearSelectors";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { useAppSelector } from "@/store/hooks";
import { buildPreview } from "../import/buildPreview";
import type { ImportOptions, ImportPreview, Table } from "../import/types";

export interface ImportFile {
  name: string;
  table: Table;
}

/** An open file, with the user's options and the preview that they give. */
export interface ImportSession {
  fileName: string;
  options: ImportOptions;
  preview: ImportPreview;
  changeOptions(changes: ImportOptions): void;
}

interface ImportSessionControls {
  session: ImportSession | null;
  openFile(file: ImportFile): void;
  closeFile(): void;
}

const ImportSessionContext = createContext<ImportSessionControls | null>(null);

export function useImportSession(): ImportSessionControls {
  return useRequiredContext(ImportSessionContext, "ImportSessionProvider");
}

/** Shares the open file between the preview and the mapping screen. */
export function ImportSessionProvider({ children }: PropsWithChildren): ReactNode {
  const closetItems = useAppSelector(selectGearItems);
  const [file, setFile] = useState<ImportFile | null>(null);
  const [options, setOptions] = useState<ImportOptions>({});

  const controls = useMemo<ImportSessionControls>(
    () => ({
      session: file && {
        fileName: file.name,
        options,
        preview: buildPreview(file.table, options, closetItems),
        changeOptions: (changes) => setOptions({ ...options, ...changes }),
      },
      openFile(nextFile) {
        setFile(nextFile);
        setOptions({});
      },
      closeFile: () => setFile(null),
    }),
    [file, options, closetItems],
  );

  return <ImportSessionContext value={controls}>{children}</ImportSessionContext>;
}
