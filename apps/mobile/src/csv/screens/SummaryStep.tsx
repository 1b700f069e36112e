import { formatNumber } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { Column } from "@/components/layout/Flex";
import { List } from "@/components/lists/List";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useAnnouncement } from "@/components/useAnnouncement";
import { HeadlineCard } from "./HeadlineCard";
import { ImportStats } from "./ImportStats";
import { SkippedListRow } from "./PreviewRows";
import type { ImportResult } from "./useImportSelection";

export function SummaryStep({ summary, pack }: ImportResult): ReactNode {
  const { t } = useTranslation();
  const { addedCount, counts, skippedRows } = summary;
  const title =
    addedCount > 0 ? t("csv.summary.title", { count: addedCount }) : t("csv.summary.packOnlyTitle");
  useAnnouncement(title);

  const sentences: string[] = [
    pack ? t("csv.summary.packMessage", { name: pack.name }) : t("csv.summary.message"),
  ];
  if (counts.inCloset > 0) sentences.push(t("csv.summary.inCloset", { count: counts.inCloset }));

  const header = (
    <Column gap="sm">
      <HeadlineCard icon="check-bold" title={title} message={sentences.join(" ")} />
      <ImportStats summary={summary} addedLabel={t("csv.summary.added")} />
      {counts.skipped > 0 && (
        <SectionHeader
          title={t("csv.summary.skippedRows")}
          summary={formatNumber(counts.skipped)}
        />
      )}
    </Column>
  );

  return (
    <>
      <List
        data={skippedRows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item: row }) => <SkippedListRow row={row} />}
        ListHeaderComponent={header}
      />
      <BottomBar>
        <Button
          variant={pack ? "secondary" : "primary"}
          label={t("csv.summary.openCloset")}
          onPress={() => router.dismissTo("/")}
        />
        {pack && (
          <Button
            label={t("csv.summary.openPack")}
            onPress={() => router.replace(`/packs/${pack.id}`)}
          />
        )}
      </BottomBar>
    </>
  );
}
