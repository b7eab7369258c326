import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { screen, waitFor } from "@testing-library/react-native";
import { openTab, pressButton, pressElement } from "../../support/interactions";
import { createAdvisedMember, inviteAsAdvisor } from "../../support/testAdvisor";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

async function launchWithAdvisor(plan = "starter") {
  const { member, advisor } = await createAdvisedMember(app.backend, { plan });
  await app.launchAs(member);
  return advisor;
}

async function uploadRequestedDocument() {
  app.fakes.files.queuePick({ name: "return.pdf", bytes: createSamplePdf() });
  await pressButton("Upload");
  await pressButton("Choose a file");
  await screen.findByText("Sent, waiting for review");
}

test("a task finished on Home shows as ticked in the Advisor tab", async () => {
  const advisor = await launchWithAdvisor();
  await advisor.assignTask("Sign the form");
  await pressElement("checkbox", /Sign the form/);
  await screen.findByText("All clear");
  await openTab("Advisor");
  await openTab("Tasks");
  expect(
    await screen.findByRole("checkbox", { name: /Sign the form/, checked: true }),
  ).toBeOnTheScreen();
});

test("a task ticked offline returns to open", async () => {
  const advisor = await launchWithAdvisor();
  await advisor.assignTask("Sign the form");
  await screen.findByText("Sign the form");
  await app.setOnline(false);
  await pressElement("checkbox", /Sign the form/);
  expect(screen.getByRole("checkbox", { name: /Sign the form/ })).not.toBeChecked();
});

test("uploading a requested document clears the Tax Checkup", async () => {
  const advisor = await launchWithAdvisor();
  await advisor.assignTask("Tax return", "document_request");
  await uploadRequestedDocument();
  expect(screen.getByText("All clear")).toBeOnTheScreen();
});

test("a rejection shows its reason without a refresh", async () => {
  const advisor = await launchWithAdvisor();
  const task = await advisor.assignTask("Tax return", "document_request");
  await uploadRequestedDocument();
  await advisor.rejectDocument(task, "Page 2 is missing");
  expect(await screen.findByText(/Page 2 is missing/)).toBeOnTheScreen();
});

test("a member without Expert sees the plan notice instead of the input", async () => {
  await launchWithAdvisor();
  await openTab("Advisor");
  await screen.findByText("Replying comes with Expert");
  expect(screen.queryByLabelText("Write a message")).not.toBeOnTheScreen();
});

test("deleting a file sent by mistake asks for the document again", async () => {
  const advisor = await launchWithAdvisor();
  await advisor.assignTask("Tax return", "document_request");
  await uploadRequestedDocument();
  await pressButton(/Tax return/);
  await pressButton("Delete");
  await screen.findByText(/request will wait for another file/);
  await pressButton("Delete document");
  expect(await screen.findByText("Document requested")).toBeOnTheScreen();
});

test("a vault document can be sent to the advisor", async () => {
  const advisor = await launchWithAdvisor("expert");
  app.fakes.files.queuePick({ name: "Lease.pdf", bytes: createSamplePdf() });
  await openTab(/More/);
  for (const name of [
    /Vault/,
    "Upload a document",
    "Choose a file",
    "Uploaded",
    "Send to Marta Ruiz",
  ])
    await pressButton(name);
  await waitFor(async () =>
    expect(await advisor.listMessages()).toMatchObject([{ fileName: "Lease.pdf" }]),
  );
});

test("a document that an earlier advisor requested can be sent to the next one", async () => {
  const { member, advisor } = await createAdvisedMember(app.backend);
  await advisor.assignTask("Tax return", "document_request");
  await app.launchAs(member);
  await uploadRequestedDocument();
  await member.client.delete("/advisor");
  await inviteAsAdvisor(app.backend, member);
  await pressButton("Accept");
  await openTab(/More/);
  await pressButton(/Vault/);
  await pressButton("Uploaded");
  expect(await screen.findByRole("button", { name: "Send to Marta Ruiz" })).toBeOnTheScreen();
});
