import AddTripScreen from "../../screens/residency/AddTripScreen";
import CountryScreen from "../../screens/residency/CountryScreen";
import DayReportScreen from "../../screens/residency/DayReportScreen";
import DayScreen from "../../screens/residency/DayScreen";
import FixDaysScreen from "../../screens/residency/FixDaysScreen";
import LimitScreen from "../../screens/residency/LimitScreen";
import ResidencySettingsScreen from "../../screens/residency/ResidencySettingsScreen";
import RuleExplanationScreen from "../../screens/residency/RuleExplanationScreen";
import SchengenScreen from "../../screens/residency/SchengenScreen";
import UkTiesScreen from "../../screens/residency/UkTiesScreen";

export const RESIDENCY_ROUTES = {
  AddTrip: AddTripScreen,
  Country: CountryScreen,
  Day: DayScreen,
  DayReport: DayReportScreen,
  FixDays: FixDaysScreen,
  Limit: LimitScreen,
  ResidencySettings: ResidencySettingsScreen,
  RuleExplanation: RuleExplanationScreen,
  Schengen: SchengenScreen,
  UkTies: UkTiesScreen,
};
