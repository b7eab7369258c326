import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { screen, waitFor } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pressButton, pressElement } from "../../support/interactions";
import { createAdvisedMember } from "../../support/testAdvisor";
import { setUpTestApp } from "../../support/testApp";

const STAY = { countryCode: "ES", firstDate: "2026-10-01", lastDate: "2026-10-03" };

const app = setUpTestApp();

async function openSpain(plan) {
  const { member, advisor } = await createAdvisedMember(app.backend, { plan });
  await uploadStay(member, { ...STAY, source: "manual" });
  await app.launchAs(member);
  await openTab("Residency");
  await pressButton(/Spain/);
  return { member, advisor };
}

test("a day report reaches the advisor as a PDF", async () => {
  const { advisor } = await openSpain("expert");
  await pressButton("Day report");
  await pressButton("Send to Marta Ruiz");
  await waitFor(async () =>
    expect(await advisor.listMessages()).toMatchObject([
      { fileName: "Days in Spain 2026.pdf", mimeType: "application/pdf" },
    ]),
  );
});

test("sending a day report without Expert shows Plans", async () => {
  await openSpain("advanced");
  await pressButton("Day report");
  await pressButton("Send to Marta Ruiz");
  expect(await screen.findByRole("button", { name: /Switch to Expert/ })).toBeOnTheScreen();
});

test("a ticket uploaded from a day's empty picker is attached to that day", async () => {
  const { member } = await openSpain("advanced");
  app.fakes.files.queuePick({ name: "Ticket.pdf", bytes: createSamplePdf() });
  for (const name of [
    /^2 October/,
    /Attach a document/,
    "Go to Vault",
    "Upload a document",
    "Choose a file",
  ])
    await pressButton(name);
  await screen.findByText("Uploaded");
  await pressButton("Back");
  await pressButton(/Attach a document/);
  await pressElement("radio", /Ticket\.pdf/);
  await pressButton("Save");

  const [ticket] = (await member.client.get("/documents")).data.documents;
  await waitFor(async () =>
    expect((await member.client.get("/days/2026-10-02/details")).data.documentId).toBe(ticket.id),
  );
});
