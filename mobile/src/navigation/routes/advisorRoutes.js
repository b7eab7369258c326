import AdvisorProfileScreen from "../../screens/advisor/AdvisorProfileScreen";

export const ADVISOR_ROUTES = { AdvisorProfile: AdvisorProfileScreen };
