import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { inputBoxStyle } from "@/components/controls/InputBox";
import { Touchable } from "@/components/controls/Touchable";
import { Field } from "@/components/forms/Field";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/layout/Flex";
import { useDialogs } from "@/components/overlays/useDialogs";
import { Text } from "@/components/Text";
import { colors } from "@/theme/tokens";
import { type DateRange, formatTripDates } from "../tripDates";
import { DateRangePanel } from "./DateRangePanel";
import type { TripFormState } from "./tripSchema";

export function DateRangeField({ form }: { form: TripFormState }): ReactNode {
  const { t } = useTranslation();
  const { showPanel } = useDialogs();
  const start = useController({ control: form.control, name: "startDate" });
  const end = useController({ control: form.control, name: "endDate" });
  const range = { startDate: start.field.value, endDate: end.field.value };

  function changeRange({ startDate, endDate }: DateRange): void {
    start.field.onChange(startDate);
    end.field.onChange(endDate);
  }

  return (
    <Field label={t("trips.fields.dates")} error={end.fieldState.error?.message}>
      <Touchable
        aria-label={`${t("trips.fields.dates")}, ${formatTripDates(range)}`}
        onPress={() => showPanel(<DateRangePanel initialRange={range} onChange={changeRange} />)}
        style={inputBoxStyle}
      >
        <Icon name="calendar-range-outline" color={colors.textMuted} />
        <Column isFlexible>
          <Text>{formatTripDates(range)}</Text>
        </Column>
      </Touchable>
    </Field>
  );
}
