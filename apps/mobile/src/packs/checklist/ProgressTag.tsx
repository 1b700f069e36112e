import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/layout/Flex";
import { Tag } from "@/components/Tag";
import { useChecklistProgress } from "./useChecklistProgress";

export function ProgressTag({ packId }: { packId: string }): ReactNode {
  const { t } = useTranslation();
  const { packedCount, lineCount } = useChecklistProgress(packId);
  return (
    <Row>
      <Tag label={t("checklist.progress", { packedCount, lineCount })} />
    </Row>
  );
}
