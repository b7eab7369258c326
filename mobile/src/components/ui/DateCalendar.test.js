import { fireEvent, render, screen } from "@testing-library/react-native";
import PaletteProvider from "../../contexts/PaletteProvider";
import "../../i18n";
import { registerAdapters } from "../../utils/adapterRegistry";
import DateCalendar from "./DateCalendar";

registerAdapters({ clock: { getNow: () => new Date(2027, 0, 8) } });

const getButton = (name) => screen.getByRole("button", { name });

function renderCalendar(calendarProps) {
  render(<DateCalendar {...calendarProps} />, { wrapper: PaletteProvider });
}

test("pressing a day reports its calendar date", () => {
  const onChange = jest.fn();
  renderCalendar({ onChange });
  fireEvent.press(getButton("31 January 2027"));
  expect(onChange).toHaveBeenCalledWith("2027-01-31");
});

test("the calendar opens on the month of the selected date", () => {
  renderCalendar({ date: "2024-02-29" });
  expect(getButton("29 February 2024, selected")).toBeOnTheScreen();
});

test("the calendar opens on the month of a later minDate", () => {
  renderCalendar({ minDate: "2027-06-10" });
  expect(getButton("10 June 2027")).toBeEnabled();
});

test.each([
  ["Previous month", "31 December 2026"],
  ["Next month", "28 February 2027"],
  ["Previous year", "1 January 2026"],
  ["Next year", "1 January 2028"],
])("%s shows %s", (arrowName, expectedDayName) => {
  renderCalendar();
  fireEvent.press(getButton(arrowName));
  expect(getButton(expectedDayName)).toBeOnTheScreen();
});

test.each(["9 January 2027", "21 January 2027"])("%s is disabled outside the range", (dayName) => {
  renderCalendar({ minDate: "2027-01-10", maxDate: "2027-01-20" });
  expect(getButton(dayName)).toBeDisabled();
});

test("an arrow is disabled at the end of the range", () => {
  renderCalendar({ maxDate: "2027-01-20" });
  expect(getButton("Next month")).toBeDisabled();
});
