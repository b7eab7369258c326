import TabNavigator from "../TabNavigator";
import { MONEY_ROUTES } from "./moneyRoutes";
import { RESIDENCY_ROUTES } from "./residencyRoutes";

/** Maps each route name of a signed-in member to its screen. The first is the initial route. */
export const MEMBER_ROUTES = { Tabs: TabNavigator, ...MONEY_ROUTES, ...RESIDENCY_ROUTES };
