import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { saveLockSetting } from "@bideworth/mobile/src/sync/appLock";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fillField, openTab, pressButton, setSwitch } from "../../support/interactions";
import { signUpToReview, startSignup } from "../../support/signupSteps";
import { setUpTestApp } from "../../support/testApp";

const HOME_TIP = /^Pull down to refresh/;

const app = setUpTestApp();

let member;
beforeEach(async () => {
  member = await app.backend.createMember({ plan: "expert" });
});

function getLinkUrl(target) {
  return `${app.backend.url}/open/${target}`;
}

function openLink(target) {
  return act(async () => app.fakes.links.openLink(getLinkUrl(target)));
}

function findHeading(name) {
  return screen.findByRole("heading", { name });
}

describe("app links", () => {
  test.each([
    ["accounts", "Accounts"],
    ["transactions", "Transactions"],
    ["checkup", "Tax Checkup"],
    ["sharing", "Partner sharing"],
    ["vault", "Vault"],
    ["plans", "Plans"],
  ])("the %s link opens its screen from a cold start", async (target, heading) => {
    await app.launchAs(member);
    app.fakes.links.initialUrl = getLinkUrl(target);
    await app.relaunchApp();
    expect(await findHeading(heading)).toBeOnTheScreen();
  });

  test.each([
    ["residency", "Residency"],
    ["advisor", "Advisor"],
  ])("the %s link opens its tab from another screen", async (target, name) => {
    await app.launchAs(member);
    await pressButton("Alerts");
    await openLink(target);
    expect(await screen.findByRole("tab", { name, selected: true })).toBeOnTheScreen();
  });

  test("the link in the sign-up e-mail opens Code Entry", async () => {
    const [email] = await app.backend.listEmails(await startSignup(app));
    await pressButton("Change e-mail");
    await act(async () => app.fakes.links.openLink(/http\S+/.exec(email.text)[0]));
    expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
  });

  test("a link waits for sign-in", async () => {
    await app.launchApp();
    await openLink("accounts");
    await fillField("E-mail", member.email);
    await fillField("Password", TEST_PASSWORD);
    await pressButton("Log In");
    expect(await findHeading("Accounts")).toBeOnTheScreen();
  });

  test("a link waits for unlock", async () => {
    await app.launchAs(member);
    await saveLockSetting(true);
    app.fakes.biometrics.isRecognized = false;
    app.fakes.links.initialUrl = getLinkUrl("plans");
    await app.relaunchApp();
    await waitFor(() => expect(app.fakes.biometrics.promptCount).toBe(1));
    expect(screen.queryByText("Plans", { includeHiddenElements: true })).toBeNull();

    app.fakes.biometrics.isRecognized = true;
    await pressButton(/^Unlock/);
    expect(await findHeading("Plans")).toBeOnTheScreen();
  });

  test("a link waits for onboarding", async () => {
    app.fakes.links.initialUrl = getLinkUrl("accounts");
    await signUpToReview(app);
    await pressButton("Finish");
    expect(await findHeading("Accounts")).toBeOnTheScreen();
  });
});

describe("alerts", () => {
  test("an alert behind the bell opens its screen and becomes read", async () => {
    await app.launchAs(member);
    await app.backend.callFunction(
      "@bideworth/backend/src/services/settings/alertService.js",
      "sendAlert",
      { userId: member.userId, type: "residency_limit", dedupeKey: "ES" },
    );
    await pressButton("Alerts, 1 new");
    await pressButton("Check your day count");
    expect(await findHeading("Residency")).toBeOnTheScreen();
    await openTab("Home");
    expect(await screen.findByRole("button", { name: "Alerts" })).toBeOnTheScreen();
  });

  test("the bell has no badge without unread alerts", async () => {
    await app.launchAs(await app.backend.createMember());
    expect(screen.getByRole("button", { name: "Alerts" })).not.toHaveTextContent(/\d/);
  });

  test("a refused permission leads to the phone's settings", async () => {
    app.fakes.push.promptAnswer = "denied";
    await app.launchAs(member);
    await openTab("More");
    await pressButton("Notifications");
    await pressButton("Turn on notifications");
    await pressButton("Open phone settings");
    expect(app.fakes.browser.openedUrls).toEqual(["app-settings:"]);
  });

  test("a switch that cannot be saved moves back", async () => {
    await app.launchAs(member);
    await openTab("More");
    await pressButton("Notifications");
    await screen.findByText("Day limits");
    await app.setOnline(false);
    await setSwitch("Day limits", false);
    expect(await screen.findByText(/We can’t reach Bideworth/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Day limits" })).toBeChecked();
  });
});

describe("help", () => {
  beforeEach(() => app.launchAs(member));

  test("a dismissed tip stays away after a relaunch", async () => {
    expect(screen.getByText(HOME_TIP)).toBeOnTheScreen();
    await pressButton("Close tip");
    await app.relaunchApp();
    expect(screen.queryByText(HOME_TIP)).not.toBeOnTheScreen();
  });

  test("Help brings dismissed tips back", async () => {
    await pressButton("Close tip");
    await openTab("More");
    await pressButton("Help");
    await pressButton("Show tips again");
    await pressButton("Back");
    await openTab("Home");
    expect(screen.getByText(HOME_TIP)).toBeOnTheScreen();
  });

  test("Home stops offering the tour once it has been taken", async () => {
    await pressButton("Take the tour");
    for (let slideIndex = 1; slideIndex < 5; slideIndex++) await pressButton("Next");
    await pressButton("Done");
    await screen.findByText("Net worth");
    await waitFor(() => expect(screen.queryByText("Take the tour")).not.toBeOnTheScreen());
  });

  test("Help replays the tour", async () => {
    await openTab("More");
    await pressButton("Help");
    await pressButton("Replay tour");
    expect(await findHeading("Your money, together")).toBeOnTheScreen();
  });

  test("a question expands to its answer", async () => {
    await openTab("More");
    await pressButton("Help");
    await pressButton("Is my location stored?");
    expect(screen.getByText(/^Only the country and the date/)).toBeOnTheScreen();
  });
});
