import { z } from "zod";
import type { CsvTable } from "./csvTable";

export const sourceTable: CsvTable<string> = {
  fileName: "sources.csv",
  rowSchema: z
    .object({ source_id: z.string(), url: z.httpUrl(), licence: z.string() })
    .transform((row) => row.source_id),
  getUniqueKeys: (sourceId) => [sourceId],
};

export function buildSourceIdSchema(sourceIds: readonly string[]): z.ZodString {
  return z.string().refine((sourceId) => sourceIds.includes(sourceId), {
    error: ({ input }) => `"${input}" is not in ${sourceTable.fileName}`,
  });
}
