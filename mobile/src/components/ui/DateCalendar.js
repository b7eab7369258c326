import { getYear } from "@bideworth/domain/calendar";
import DateTimePicker from "react-native-ui-datepicker";
import useThemeColors from "../../hooks/useThemeColors";
import { getLocalDate, getToday } from "../../utils/dates";
import Card from "./Card";
import Icon from "./Icon";

const NAVIGATION_ICONS = {
  IconPrev: <Icon name="chevron-back" color="primary" />,
  IconNext: <Icon name="chevron-forward" color="primary" />,
};

function getPickerStyles(colors) {
  const label = { color: colors.text, fontSize: 14, fontWeight: "600" };
  const selectorLabel = { color: colors.text, fontSize: 16, fontWeight: "800" };
  const selected = { backgroundColor: colors.primary, borderRadius: 12 };
  const selectedLabel = { color: colors.onPrimary };
  const target = { minHeight: 44, minWidth: 36, alignItems: "center", justifyContent: "center" };
  return {
    day_label: label,
    month_label: label,
    year_label: label,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    weekday_label: { color: colors.textSecondary, fontSize: 12 },
    today: { borderColor: colors.text, borderWidth: 1, borderRadius: 12 },
    disabled_label: { opacity: 0.3 },
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    month_selector: target,
    year_selector: target,
    button_prev: target,
    button_next: target,
  };
}

/** Picks one calendar date. It opens on the month of `date`, or else of initialDate. */
export default function DateCalendar({
  date,
  initialDate = getToday(),
  minDate,
  maxDate,
  onChange,
}) {
  const colors = useThemeColors();
  const visibleDate = date ?? initialDate;

  return (
    <Card isGroup>
      <DateTimePicker
        mode="single"
        date={date ?? undefined}
        year={getYear(visibleDate)}
        month={Number(visibleDate.slice(5, 7)) - 1}
        minDate={minDate}
        maxDate={maxDate}
        firstDayOfWeek={1}
        components={NAVIGATION_ICONS}
        styles={getPickerStyles(colors)}
        // The picker reports local midnight of the selected day.
        onChange={(selection) => onChange(getLocalDate(selection.date))}
      />
    </Card>
  );
}
