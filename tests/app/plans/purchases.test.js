import { DAY_MS } from "@bideworth/domain/calendar";
import { screen } from "@testing-library/react-native";
import { openTab, pressButton, pressElement } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

let member;
beforeEach(async () => {
  member = await app.backend.createMember();
});

function setSubscription(subscription) {
  return member.client.post("/dev/subscriptions", { email: member.email, ...subscription });
}

async function openPlans() {
  await app.launchAs(member);
  await openTab("More");
  await pressButton(/^Plan/);
  await screen.findByText("Restore purchases");
}

test("a trial member subscribes yearly", async () => {
  await openPlans();
  await openTab("Yearly");
  await pressElement("radio", /^Advanced/);
  await pressButton("Subscribe to Advanced");
  expect(await screen.findByText("You’re now on Advanced.")).toBeOnTheScreen();
  expect((await member.client.get("/subscription")).data).toMatchObject({
    plan: "advanced",
    period: "yearly",
  });
});

test("a subscriber switches to a smaller plan", async () => {
  await setSubscription({ plan: "expert" });
  await openPlans();
  await pressElement("radio", /^Starter/);
  await pressButton("Switch to Starter");
  expect(await screen.findByText("Starter, yearly")).toBeOnTheScreen();
});

test("a yearly plan is not marked as current beside its monthly price", async () => {
  await setSubscription({ plan: "expert", period: "yearly" });
  await openPlans();
  await openTab("Monthly");
  expect(screen.queryByText("Current plan")).not.toBeOnTheScreen();
});

test.each([
  ["refuse", /The payment was declined/],
  ["timeout", /Don’t pay again/],
])("the billing outcome %s is explained", async (outcome, expectedText) => {
  app.fakes.billing.outcome = outcome;
  await openPlans();
  await pressButton("Subscribe to Starter");
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("Restore marks a plan bought on the website as current", async () => {
  await openPlans();
  await app.backend.callFunction(
    "@bideworth/dev-backend/seed/seedSubscription.js",
    "seedSubscription",
    { userId: member.userId, plan: "expert" },
  );
  await pressButton("Restore purchases");
  await screen.findByText(/Managed on our website/);
  expect(screen.getByRole("radio", { name: "Current plan" })).toHaveTextContent(
    /^Current planExpert/,
  );
});

test("a plan billed by an app store offers no second purchase", async () => {
  await setSubscription({ plan: "starter", source: "app_store" });
  await openPlans();
  await pressElement("radio", /^Expert/);
  expect(screen.getByText(/so that you don’t pay twice/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Switch to/ })).not.toBeOnTheScreen();
});

test("with no checkout, Plans gives the support address", async () => {
  app.fakes.billing.hasCheckout = false;
  await openPlans();
  await pressButton(/contact support/);
  expect(app.fakes.browser.openedUrls).toEqual(["mailto:support@bideworth.example"]);
});

test("Home gives the last day of a grace period", async () => {
  await setSubscription({ plan: "expert", status: "grace" });
  await app.launchAs(member);
  expect(await screen.findByText(/Update it before 26 Oct/)).toBeOnTheScreen();
});

test("after the trial, Connect Bank shows Plans until the member subscribes", async () => {
  await app.advanceTime(14 * DAY_MS);
  await app.launchAs(member);
  await pressButton("Connect your first bank");
  await pressButton("Subscribe to Starter");
  expect(await screen.findByText("Thames Bank")).toBeOnTheScreen();
});
