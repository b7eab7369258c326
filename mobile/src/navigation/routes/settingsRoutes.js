import AlertsScreen from "../../screens/settings/AlertsScreen";
import HelpScreen from "../../screens/settings/HelpScreen";
import NotificationsScreen from "../../screens/settings/NotificationsScreen";
import TourScreen from "../../screens/settings/TourScreen";

export const SETTINGS_ROUTES = {
  Alerts: AlertsScreen,
  Help: HelpScreen,
  Notifications: NotificationsScreen,
  Tour: TourScreen,
};
