import helpText from "@bideworth/mobile/src/locales/en/help.json";
import { MEMBER_ROUTES } from "@bideworth/mobile/src/navigation/routes";

const TAB_TIP_NAMES = [
  "Home",
  "Residency",
  "Assistant",
  "Advisor",
  "AdvisorTasks",
  "NoAdvisor",
  "More",
];

// These ask one thing at a time, and each step has its own line of guidance.
const GUIDED_ROUTE_NAMES = [
  "AddAuthenticator",
  "AddTrip",
  "BankLink",
  "ChangeEmail",
  "ChangePassword",
  "DeleteAccount",
  "DisableLock",
  "DisableTwoStep",
  "EditAnswer",
  "EditProperty",
  "Limit",
  "Property",
  "RecoveryCodes",
  "RenewRecoveryCodes",
  "Tour",
  "TwoStepSetup",
  "UkTies",
];

test("every screen has a tip or is a guided flow", () => {
  const screenNames = Object.keys(MEMBER_ROUTES).flatMap((name) =>
    name === "Tabs" ? TAB_TIP_NAMES : name,
  );
  expect([...Object.keys(helpText.tips), ...GUIDED_ROUTE_NAMES].sort()).toEqual(screenNames.sort());
});
