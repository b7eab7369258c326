import { httpClient } from "@bideworth/mobile/src/services/httpClient";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { fillField, openTab, pressButton, pressElement } from "../../support/interactions";
import { addAccount, chooseShowing, createPartnerShare } from "../../support/moneySteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

/** Holds back every response, like a slow network. Returns the function that delivers them. */
function delayResponses() {
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  const interceptorId = httpClient.interceptors.response.use((body) => delay.then(() => body));
  return () => {
    httpClient.interceptors.response.eject(interceptorId);
    return act(async () => resolveDelay());
  };
}

async function launchAsViewer() {
  const share = await createPartnerShare(app);
  await app.launchAs(share.viewer);
  await pressButton(/^Showing/);
  await screen.findByText("Sam Rivera");
  return share;
}

test("a slow switch to a partner shows none of the member's figures", async () => {
  await launchAsViewer();
  const deliverResponses = delayResponses();
  await pressElement("radio", /Sam Rivera/);
  expect(screen.getByText("Sam’s money")).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).not.toBeOnTheScreen();
  await deliverResponses();
});

test("a partner's late response does not appear under the member's name", async () => {
  const { viewer } = await launchAsViewer();
  const deliverResponses = delayResponses();
  await pressElement("radio", /Sam Rivera/);
  await addAccount(viewer, { name: "Pension", balance: "1" });
  await chooseShowing("Me");
  await deliverResponses();
  await screen.findByText("Pension");
  expect(screen.queryByText(/8,412/)).not.toBeOnTheScreen();
});

test("a slow owner filter keeps Home on screen", async () => {
  await launchAsViewer();
  await pressElement("radio", "Me");
  const deliverResponses = delayResponses();
  await pressElement("radio", "Business");
  expect(screen.getByText("Tax Checkup")).toBeOnTheScreen();
  await deliverResponses();
});

test("a partner with the member's first name is named in full", async () => {
  const { viewer } = await createPartnerShare(app);
  await viewer.client.patch("/me", { displayName: "Sam Morgan" });
  await app.launchAs(viewer);
  await chooseShowing(/Sam Rivera/);
  expect(await screen.findByText("Sam Rivera’s money")).toBeOnTheScreen();
});

test("a revocation returns the screen to the member's own money", async () => {
  const { owner, shareId } = await launchAsViewer();
  await pressElement("radio", /Sam Rivera/);
  await screen.findByText("Everyday");
  await owner.client.delete(`/partner-shares/${shareId}`);
  expect(await screen.findByText("Alex’s money")).toBeOnTheScreen();
  expect(screen.queryByText("Everyday")).not.toBeOnTheScreen();
});

test("a revocation closes the partner's open screens", async () => {
  const { owner, shareId } = await launchAsViewer();
  await pressElement("radio", /Sam Rivera/);
  await pressButton(/^Everyday/);
  await pressButton("See all transactions");
  await owner.client.delete(`/partner-shares/${shareId}`);
  expect(await screen.findByText("Tax Checkup")).toBeOnTheScreen();
  expect(screen.queryByText("Everyday")).not.toBeOnTheScreen();
});

test("a partner's money is not written to storage", async () => {
  await launchAsViewer();
  await pressElement("radio", /Sam Rivera/);
  await pressButton("See all accounts");
  await screen.findByText(/Updated/);
  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toMatch(/Rainy day/);
  expect(storedText).not.toMatch(/Everyday|8412\.60|Sam Rivera/);
});

test("an invite shares the ticked account", async () => {
  const member = await app.backend.createMember();
  const accountId = await addAccount(member, { name: "Joint savings", balance: "5" });
  await addAccount(member, { name: "Gift fund", balance: "7" });
  await app.launchAs(member);
  await openTab("More");
  await pressButton(/Partner sharing/);
  await pressButton("Invite a partner");
  await fillField("Your name", "Alex");
  await fillField("Partner’s e-mail", "sam@example.com");
  await pressElement("checkbox", /Joint savings/);
  await pressButton("Send invite");
  await screen.findByText("1 account");
  expect((await member.client.get("/partner-shares")).data.given[0].accountIds).toEqual([
    accountId,
  ]);
});

async function acceptInvite(displayName) {
  const owner = await app.backend.createMember({ displayName: "Sam" });
  const invitee = await app.backend.createMember();
  await owner.client.post("/partner-shares", { email: invitee.email, accountIds: [] });
  await app.launchAs(invitee);
  await pressButton(/View invite/);
  await fillField("Your name", displayName);
  await pressButton("Accept");
}

test("an invite on Home can be accepted", async () => {
  await acceptInvite("Alex");
  expect(await screen.findByText("Shared with you")).toBeOnTheScreen();
});

test("a display name is trimmed before Home shows it", async () => {
  await acceptInvite(" Alex");
  await screen.findByText("Shared with you");
  await pressButton("Back");
  expect(await screen.findByText("Alex’s money")).toBeOnTheScreen();
});
