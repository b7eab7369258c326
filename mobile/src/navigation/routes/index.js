import TabNavigator from "../TabNavigator";
import { ADVISOR_ROUTES } from "./advisorRoutes";
import { DAY_ROUTES } from "./dayRoutes";
import { MONEY_ROUTES } from "./moneyRoutes";
import { PLAN_ROUTES } from "./planRoutes";
import { RESIDENCY_ROUTES } from "./residencyRoutes";
import { SECURITY_ROUTES } from "./securityRoutes";
import { SETTINGS_ROUTES } from "./settingsRoutes";
import { STATEMENT_ROUTES } from "./statementRoutes";
import { VAULT_ROUTES } from "./vaultRoutes";

/** Maps each route name of a signed-in member to its screen. The first is the initial route. */
export const MEMBER_ROUTES = {
  Tabs: TabNavigator,
  ...ADVISOR_ROUTES,
  ...DAY_ROUTES,
  ...MONEY_ROUTES,
  ...PLAN_ROUTES,
  ...RESIDENCY_ROUTES,
  ...SECURITY_ROUTES,
  ...SETTINGS_ROUTES,
  ...STATEMENT_ROUTES,
  ...VAULT_ROUTES,
};
