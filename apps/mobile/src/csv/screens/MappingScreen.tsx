import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { List } from "@/components/lists/List";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { navigateBack } from "@/lib/navigateBack";
import type { CategoryMapping, Column, ImportPreview } from "../import/types";
import { FileOptions } from "./FileOptions";
import { CategoryMappingRow, ColumnMappingRow } from "./MappingRows";
import { type ImportSession, useImportSession } from "./useImportSession";

type MappingEntry =
  | { type: "header"; section: "columns" | "categories" }
  | { type: "column"; column: Column }
  | { type: "category"; mapping: CategoryMapping };

function listEntries({ columns, categoryMappings }: ImportPreview): MappingEntry[] {
  const entries: MappingEntry[] = [{ type: "header", section: "columns" }];
  for (const column of columns) entries.push({ type: "column", column });
  if (categoryMappings.length > 0) entries.push({ type: "header", section: "categories" });
  for (const mapping of categoryMappings) entries.push({ type: "category", mapping });
  return entries;
}

/** Edits how the open file is read. Each change applies to the preview at once. */
export function MappingScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useImportSession();
  if (!session) return <Redirect href="/import" />;
  return (
    <Screen>
      <TopBar title={t("csv.mapping.title")} subtitle={session.fileName} />
      <List
        data={listEntries(session.preview)}
        getItemType={(entry) => entry.type}
        renderItem={({ item: entry }) => <EntryRow entry={entry} session={session} />}
        ListHeaderComponent={<FileOptions {...session} />}
      />
      <BottomBar>
        <Button label={t("common.done")} onPress={navigateBack} />
      </BottomBar>
    </Screen>
  );
}

function EntryRow({ entry, session }: { entry: MappingEntry; session: ImportSession }): ReactNode {
  const { t } = useTranslation();
  switch (entry.type) {
    case "header":
      return <SectionHeader title={t(`csv.mapping.${entry.section}`)} />;
    case "column":
      return <ColumnMappingRow column={entry.column} session={session} />;
    case "category":
      return <CategoryMappingRow mapping={entry.mapping} session={session} />;
  }
}
