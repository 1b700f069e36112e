import { WEIGHT_UNITS } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import type { IconName } from "@/components/Icon";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { StateMessage } from "@/components/StateMessage";
import { useAnnouncement } from "@/components/useAnnouncement";
import { describeReason } from "../import/describeReason";
import { parseDecimal } from "../import/numbers";
import type { Question } from "../import/reasons";
import { DECIMAL_MARKS, type ImportOptions } from "../import/types";

const QUESTION_ICONS: Record<Question["code"], IconName> = {
  missingUnit: "scale",
  ambiguousDecimalMark: "decimal-comma",
  missingNameColumn: "table-question",
  missingWeightColumn: "table-question",
};

interface QuestionPromptProps {
  question: Question;
  onAnswer(changes: ImportOptions): void;
}

export function QuestionPrompt({ question, onAnswer }: QuestionPromptProps): ReactNode {
  const { t } = useTranslation();
  const message = describeReason(question);
  const isColumnQuestion =
    question.code === "missingNameColumn" || question.code === "missingWeightColumn";
  useAnnouncement(message);
  return (
    <StateMessage
      icon={QUESTION_ICONS[question.code]}
      title={t(`csv.questionTitles.${question.code}`)}
      message={message}
    >
      {question.code === "missingUnit" && (
        <RowGroup>
          {WEIGHT_UNITS.map((unit) => (
            <MenuRow
              key={unit}
              title={t(`csv.units.${unit}`)}
              hasChevron
              onPress={() => onAnswer({ unit })}
            />
          ))}
        </RowGroup>
      )}
      {question.code === "ambiguousDecimalMark" && (
        <RowGroup>
          {DECIMAL_MARKS.map(({ name, mark }) => (
            <MenuRow
              key={name}
              title={t(`csv.decimalMarks.${name}`)}
              subtitle={t("csv.decimalReading", {
                text: question.text,
                amount: String(parseDecimal(question.text, mark)),
              })}
              hasChevron
              onPress={() => onAnswer({ decimalMark: mark })}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant={isColumnQuestion ? "primary" : "secondary"}
        label={t("csv.mapping.action")}
        onPress={() => router.push("/import/mapping")}
      />
    </StateMessage>
  );
}
