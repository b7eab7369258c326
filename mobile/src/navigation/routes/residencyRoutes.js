import AddTripScreen from "../../screens/residency/AddTripScreen";
import CountryScreen from "../../screens/residency/CountryScreen";
import DayScreen from "../../screens/residency/DayScreen";
import FixDaysScreen from "../../screens/residency/FixDaysScreen";
import LimitScreen from "../../screens/residency/LimitScreen";
import ResidencySettingsScreen from "../../screens/residency/ResidencySettingsScreen";

export const RESIDENCY_ROUTES = {
  AddTrip: AddTripScreen,
  Country: CountryScreen,
  Day: DayScreen,
  FixDays: FixDaysScreen,
  Limit: LimitScreen,
  ResidencySettings: ResidencySettingsScreen,
};
