import { DAY_MS } from "@bideworth/domain/calendar";
import { screen } from "@testing-library/react-native";
import { fillField, openTab, pressButton } from "../support/interactions";
import { createAdvisedMember } from "../support/testAdvisor";
import { setUpTestApp } from "../support/testApp";

const BODY = "I will send it when I land.";

const app = setUpTestApp();
let advisor;

beforeEach(async () => {
  const thread = await createAdvisedMember(app.backend);
  advisor = thread.advisor;
  await app.launchAs(thread.member);
  await openTab("Advisor");
  await fillField("Write a message", BODY);
  await app.setOnline(false);
  await pressButton("Send");
});

test("a message written in airplane mode shows as sending", async () => {
  expect(await screen.findByText("Sending")).toBeOnTheScreen();
  expect(await advisor.listMessages()).toEqual([]);
});

test("the message becomes sent after reconnecting", async () => {
  await app.setOnline(true);
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(screen.getAllByText(BODY)).toHaveLength(1);
});

test("the message is sent once after a relaunch during a long outage", async () => {
  await app.advanceTime(3 * DAY_MS);
  await app.relaunchApp();
  await openTab("Advisor");
  await screen.findByText("Sending");
  await app.setOnline(true);
  await screen.findByText(/· Sent$/);
  expect(await advisor.listMessages()).toMatchObject([{ body: BODY }]);
});
