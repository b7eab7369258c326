import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { screen, waitFor } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pressButton, pressElement } from "../../support/interactions";
import { createAdvisedMember } from "../../support/testAdvisor";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();
let advisor;

beforeEach(async () => {
  const advisedMember = await createAdvisedMember(app.backend);
  advisor = advisedMember.advisor;
  const stay = { countryCode: "ES", firstDate: "2026-10-01", lastDate: "2026-10-03" };
  await uploadStay(advisedMember.member, stay);
  await app.launchAs(advisedMember.member);
});

test("a vault ticket stays attached to its day", async () => {
  app.fakes.files.queuePick({ name: "IB3166.pdf", bytes: createSamplePdf() });
  await openTab(/More/);
  await pressButton(/Vault/);
  await pressButton("Upload a document");
  await pressButton("Choose a file");
  await screen.findByText("Uploaded");
  await pressButton("Back");
  await openTab("Residency");
  await pressButton(/Spain/);
  await pressButton(/^2 October/);
  await pressButton(/Attach a document/);
  await pressElement("radio", /IB3166\.pdf/);
  await pressButton("Save");
  await pressButton(/^2 October/);
  expect(await screen.findByText("IB3166.pdf")).toBeOnTheScreen();
});

test("the day report reaches the advisor", async () => {
  await openTab("Residency");
  await pressButton(/Spain/);
  await pressButton("Day report");
  await pressButton(/^Send to/);
  await waitFor(async () =>
    expect(JSON.stringify(await advisor.listMessages())).toContain("Days in Spain 2026.pdf"),
  );
});
