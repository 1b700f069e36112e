import type { RecordReference } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/layout/Flex";
import { Tag } from "@/components/Tag";
import { useAppSelector } from "@/store/hooks";
import { selectIsOverLimit } from "./syncSelectors";

/** Marks a record that the server refused because of the free tier's limit. */
export function OverLimitTag({ record }: { record: RecordReference }): ReactNode {
  const { t } = useTranslation();
  const isOverLimit = useAppSelector((state) => selectIsOverLimit(state, record));
  if (!isOverLimit) return null;
  return (
    <Row>
      <Tag label={t("sync.onlyOnThisPhone")} color="warning" />
    </Row>
  );
}
