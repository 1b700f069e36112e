import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Calendar, type CalendarProps } from "react-native-calendars";
import { Button } from "@/components/controls/Button";
import { Icon } from "@/components/Icon";
import { OverlayHeader } from "@/components/overlays/OverlayHeader";
import { useOverlay } from "@/components/overlays/OverlayProvider";
import { i18n } from "@/i18n";
import { playSelectionHaptic } from "@/lib/haptics";
import { colors, getTint, sizes, spacing } from "@/theme/tokens";
import { typography } from "@/theme/typography";
import { type DateRange, formatIsoDate, formatTripDates } from "../tripDates";

/** Extends a day's touch target from 38 × 34 points to its whole cell. */
const DAY_CELL_STYLES = {
  "stylesheet.calendar.main": { dayContainer: { flex: 1 } },
  "stylesheet.day.period": {
    container: { height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  },
};

const CALENDAR_THEME: CalendarProps["theme"] = {
  ...DAY_CELL_STYLES,
  weekVerticalMargin: spacing.xxs,
  calendarBackground: colors.surface,
  dayTextColor: colors.text,
  todayTextColor: colors.accent,
  monthTextColor: colors.text,
  textSectionTitleColor: colors.textMuted,
  textDisabledColor: colors.textMuted,
  textDayFontFamily: typography.body.fontFamily,
  textDayFontWeight: "normal",
  textMonthFontFamily: typography.row.fontFamily,
  textMonthFontWeight: "normal",
  textDayHeaderFontFamily: typography.label.fontFamily,
};

function buildMarkedDates({ startDate, endDate }: DateRange): CalendarProps["markedDates"] {
  const dates = eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(
    formatIsoDate,
  );
  return Object.fromEntries(
    dates.map((date) => {
      const isEndpoint = date === startDate || date === endDate;
      const marking = {
        selected: true,
        // The default label of a selected day includes "You have no entries for this day".
        accessibilityLabel: i18n.t("common.selected"),
        startingDay: date === startDate,
        endingDay: date === endDate,
        color: isEndpoint ? colors.accent : getTint(colors.accent),
        textColor: isEndpoint ? colors.onAccent : colors.text,
      };
      return [date, marking];
    }),
  );
}

interface DateRangePanelProps {
  initialRange: DateRange;
  onChange(range: DateRange): void;
}

/** A calendar on which the first tap sets the start date and the second the end date. */
export function DateRangePanel({ initialRange, onChange }: DateRangePanelProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const [range, setRange] = useState(initialRange);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);

  function selectDate(date: string): void {
    const isEndDate = isChoosingEnd && date >= range.startDate;
    const nextRange = { startDate: isEndDate ? range.startDate : date, endDate: date };
    playSelectionHaptic();
    setIsChoosingEnd(!isEndDate);
    setRange(nextRange);
    onChange(nextRange);
  }

  return (
    <>
      <OverlayHeader
        title={formatTripDates(range)}
        message={isChoosingEnd ? t("trips.calendar.chooseEnd") : t("trips.calendar.chooseStart")}
      />
      <Calendar
        initialDate={initialRange.startDate}
        markingType="period"
        markedDates={buildMarkedDates(range)}
        onDayPress={(day) => selectDate(day.dateString)}
        renderArrow={(direction) => (
          <View
            aria-label={
              direction === "left"
                ? t("trips.calendar.previousMonth")
                : t("trips.calendar.nextMonth")
            }
          >
            <Icon name={`chevron-${direction}`} size={sizes.largeIcon} />
          </View>
        )}
        theme={CALENDAR_THEME}
        enableSwipeMonths
        showSixWeeks
        disableMonthChange
      />
      <Button label={t("common.done")} onPress={closeOverlay} />
    </>
  );
}
