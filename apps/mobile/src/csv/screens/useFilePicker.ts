import { useState } from "react";
import { useServices } from "@/services/ServicesContext";
import type { PickedFile } from "@/services/types";
import { checkFileSize, readTable } from "../import/readTable";
import type { Refusal } from "../import/reasons";
import type { ImportFile } from "./ImportFileProvider";

export interface FilePicker {
  /** Why the last picked file cannot be imported. */
  refusal: Refusal | null;
  isPicking: boolean;
  pickFile(): Promise<void>;
}

export function useFilePicker(onOpen: (file: ImportFile) => void): FilePicker {
  const { fileService } = useServices();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function readFile(file: PickedFile): Promise<void> {
    const sizeRefusal = checkFileSize(file.sizeBytes);
    if (sizeRefusal) return setRefusal(sizeRefusal);
    const result = readTable(await file.readBytes());
    if (result.refusal) return setRefusal(result.refusal);
    onOpen({ name: file.name, table: result.table });
  }

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    try {
      const file = await fileService.pickFile();
      if (file) await readFile(file);
    } catch {
      setRefusal({ code: "unreadableFile" });
    } finally {
      setIsPicking(false);
    }
  }

  return { refusal, isPicking, pickFile };
}
