import { FREE_TIER_LIMITS } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SwitchRow } from "@/components/lists/SwitchRow";
import type { ImportPreview } from "../import/types";
import type { ImportSelection } from "./useImportSelection";

interface PreviewOptionsProps {
  preview: ImportPreview;
  selection: ImportSelection;
}

export function PreviewOptions({ preview, selection }: PreviewOptionsProps): ReactNode {
  const { t } = useTranslation();
  const mappedCount = preview.columns.filter((column) => column.field !== null).length;
  return (
    <RowGroup>
      {preview.canCreatePack && (
        <SwitchRow
          title={t("csv.preview.createPack")}
          subtitle={
            selection.isPackLimitReached
              ? t("csv.preview.packLimit", { limit: FREE_TIER_LIMITS.pack })
              : t("csv.preview.createPackHint")
          }
          isOn={selection.shouldCreatePack}
          onChange={selection.togglePack}
        />
      )}
      <MenuRow
        title={t("csv.mapping.action")}
        subtitle={t("csv.preview.mappedColumns", {
          mappedCount,
          columnCount: preview.columns.length,
        })}
        hasChevron
        onPress={() => router.push("/import/mapping")}
      />
    </RowGroup>
  );
}
