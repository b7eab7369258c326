import { DAY_MS } from "@bideworth/domain/calendar";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openTab, pressButton } from "../support/interactions";
import { setUpTestApp } from "../support/testApp";

const CONSENT_DURATION_MS = 90 * DAY_MS;

const app = setUpTestApp();

let client;

/** Links a bank, then signs in again after its consent has expired. */
beforeEach(async () => {
  const member = await app.backend.createMember({ plan: "starter" });
  const { data } = await member.client.post("/connections/start", { institutionId: "thames" });
  const connectionPath = `/connections/${data.connectionId}`;
  await member.client.post(`${connectionPath}/complete`, { callbackUrl: data.consentUrl });
  await waitFor(async () => {
    expect((await member.client.get(`${connectionPath}/status`)).data.status).toBe("active");
  });

  await app.advanceTime(CONSENT_DURATION_MS);
  const session = await app.backend.callFunction(
    "@bideworth/backend/src/services/auth/sessionService.js",
    "createSession",
    { userId: member.userId },
  );
  client = app.backend.createClient(session.token);
  app.fakes.push.permission = "granted";
  await app.launchAs(session);
});

function waitForNotificationTypes(expectedTypes) {
  return waitFor(() => {
    expect(app.fakes.push.notifications.map(({ type }) => type)).toEqual(expectedTypes);
  });
}

test("Priority Actions lists the bank", async () => {
  expect(await screen.findByText("Priority Actions")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Reconnect.*Thames Bank/ })).toBeOnTheScreen();
});

test("with reconnect alerts on, a notification opens Accounts, which shows Reconnect", async () => {
  await app.backend.runJob("send_reconnect_reminders");
  await waitForNotificationTypes(["reconnect"]);
  await act(async () => app.fakes.push.tapNotification(app.fakes.push.notifications[0]));
  expect(screen.queryByText("Priority Actions")).not.toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Accounts" })).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /Reconnect.*Thames Bank/ })).toBeOnTheScreen();
});

test("with reconnect alerts off, there is no reconnect notification", async () => {
  await openTab("More");
  await pressButton("Notifications");
  // Testing Library's role query does not match Android's native switch.
  const reconnectSwitch = await screen.findByLabelText("Banks to reconnect");
  await act(async () => fireEvent(reconnectSwitch, "valueChange", false));
  await waitFor(async () => {
    expect((await client.get("/alert-preferences")).data.reconnect).toBe(false);
  });
  await app.backend.runJob("send_reconnect_reminders");
  // The later checkup alert proves that delivery works and has caught up.
  await app.backend.runJob("send_checkup_alerts");
  await waitForNotificationTypes(["checkup"]);
});
