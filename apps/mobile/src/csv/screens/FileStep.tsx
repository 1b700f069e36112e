import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { StateMessage } from "@/components/StateMessage";
import { useAnnouncement } from "@/components/useAnnouncement";
import { describeReason } from "../import/describeReason";
import { HeadlineCard } from "./HeadlineCard";
import type { FilePicker } from "./useFilePicker";

const SOURCES = [
  { name: "lighterPack", icon: "feather" },
  { name: "spreadsheet", icon: "table-large" },
  { name: "otherApp", icon: "file-delimited-outline" },
] as const;

/** Asks for a file: with instructions at first, and with the cause after a refusal. */
export function FileStep({ refusal, isPicking, pickFile }: FilePicker): ReactNode {
  const { t } = useTranslation();
  const refusalMessage = refusal ? describeReason(refusal) : undefined;
  useAnnouncement(refusalMessage);

  return (
    <>
      {refusalMessage ? (
        <StateMessage
          icon="file-alert-outline"
          color="warning"
          title={t("csv.file.refusalTitle")}
          message={refusalMessage}
        />
      ) : (
        <Instructions />
      )}
      <BottomBar>
        <Button
          icon="folder-open-outline"
          label={refusal ? t("csv.file.chooseAnother") : t("csv.file.choose")}
          isBusy={isPicking}
          onPress={pickFile}
        />
      </BottomBar>
    </>
  );
}

function Instructions(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <HeadlineCard
        icon="tray-arrow-down"
        title={t("csv.file.title")}
        message={t("csv.file.message")}
      />
      <SectionHeader title={t("csv.file.sourcesTitle")} />
      <RowGroup>
        {SOURCES.map(({ name, icon }) => (
          <MenuRow
            key={name}
            icon={icon}
            title={t(`csv.sources.${name}.title`)}
            subtitle={t(`csv.sources.${name}.steps`)}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
