import PlansScreen from "../../screens/plans/PlansScreen";

export const PLAN_ROUTES = { Plans: PlansScreen };

/** Maps each route that exists to add something to the feature that it needs. */
export const ROUTE_FEATURES = {
  BankLink: "money",
  ConnectBank: "money",
  ManualAccount: "money",
  Property: "money",
  StatementImport: "money",
  AddTrip: "residency",
  Limit: "residency",
  PhotoImport: "residency",
};
