import { screen } from "@testing-library/react-native";
import { openTab, pressButton } from "../../support/interactions";
import { createAdvisedMember, inviteAsAdvisor } from "../../support/testAdvisor";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

async function openInviteAfterEndedLink() {
  const { member } = await createAdvisedMember(app.backend);
  await member.client.delete("/advisor");
  await inviteAsAdvisor(app.backend, member);
  await app.launchAs(member);
  await openTab("Advisor");
}

test("an invite appears on Home without a refresh", async () => {
  const member = await app.backend.createMember();
  await app.launchAs(member);
  await screen.findByText("All clear");
  await inviteAsAdvisor(app.backend, member);
  expect(await screen.findByText("Would like to be your advisor")).toBeOnTheScreen();
});

test("accepting an invite on Home names the advisor under More", async () => {
  const member = await app.backend.createMember();
  await inviteAsAdvisor(app.backend, member);
  await app.launchAs(member);
  await pressButton("Accept");
  await screen.findByText("Marta Ruiz is now your advisor.");
  await openTab("More");
  expect(await screen.findByRole("button", { name: "Marta Ruiz" })).toBeOnTheScreen();
});

test("removing the advisor ends their access", async () => {
  const { member, advisor } = await createAdvisedMember(app.backend);
  await app.launchAs(member);
  await openTab("More");
  for (const name of ["Marta Ruiz", "Stop working together", "Remove advisor"])
    await pressButton(name);
  await screen.findByText("No advisor yet");
  await expect(advisor.listMessages()).rejects.toMatchObject({ status: 404 });
});

test("the Advisor tab shows a new invite instead of an ended thread", async () => {
  await openInviteAfterEndedLink();
  expect(await screen.findByText("What an advisor sees")).toBeOnTheScreen();
});

test("declining a new invite shows the ended thread again", async () => {
  await openInviteAfterEndedLink();
  await pressButton("Decline");
  expect(await screen.findByText("This conversation has ended")).toBeOnTheScreen();
});
