import { screen } from "@testing-library/react-native";
import { fillField, pressButton, pressElement } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();
const HEADER = "Date,Description,Amount (GBP),Balance";
const STATEMENT_CSV = `${HEADER}\n01/09/2026,Bakery,-4.00,96.00\n02/09/2026,Cinema,-9.00,87.00`;
let member;

beforeEach(async () => {
  member = await app.backend.createMember();
  await app.launchAs(member);
  await pressButton("Connect your first bank");
  await pressButton(/Import a statement/);
});

async function chooseFile(text) {
  app.fakes.files.queuePick({ name: "september.csv", text });
  await pressButton("Choose a file");
}

async function nameAccount() {
  await fillField("Account name", "Everyday");
  await pressButton("Continue");
}

async function chooseOption(name) {
  await pressElement("radio", name);
  await pressButton("Continue");
}

async function importStatement() {
  await chooseFile(STATEMENT_CSV);
  await nameAccount();
  await chooseOption(/1 September 2026/);
  await pressButton("Import 2 transactions");
  await screen.findByText("Statement imported");
}

async function listAccounts() {
  return (await member.client.get("/accounts")).data.accounts;
}

test("a statement becomes an account with its closing balance", async () => {
  await importStatement();
  expect(await listAccounts()).toMatchObject([{ name: "Everyday", balance: "87.00" }]);
});

test("the picked copy of the file is deleted after the import", async () => {
  await importStatement();
  expect(app.fakes.files.localFiles.size).toBe(0);
});

test("the next file for the account reaches the preview without the date question", async () => {
  await importStatement();
  await pressButton("Import another");
  await chooseFile(STATEMENT_CSV);
  await chooseOption(/Everyday/);
  expect(await screen.findByText("2 already here")).toBeOnTheScreen();
});

test("an earlier import can be undone from the list", async () => {
  await importStatement();
  await pressButton("Import another");
  await pressButton("Undo september.csv");
  await pressButton("Undo import");
  expect(await screen.findByText("2 transactions removed")).toBeOnTheScreen();
});

test("a file with no currency or balance asks for both", async () => {
  await chooseFile("2026-09-01,Bakery,-4.00");
  await nameAccount();
  await chooseOption(/AED/);
  await fillField("Balance in AED", "1,250.50");
  await pressButton("Continue");
  await pressButton("Import 1 transaction");
  await screen.findByText("Statement imported");
  expect(await listAccounts()).toMatchObject([{ currency: "AED", balance: "1250.50" }]);
});

test("going back to the account question keeps the typed name", async () => {
  await chooseFile(STATEMENT_CSV);
  await nameAccount();
  await screen.findByText("Which date is 01/09/2026?");
  await pressButton("Back");
  expect(await screen.findByDisplayValue("Everyday")).toBeOnTheScreen();
});

test("the import also opens from Accounts", async () => {
  await importStatement();
  await pressButton("Done");
  await pressButton("See all accounts");
  await pressButton(/Import a statement/);
  expect(await screen.findByText("Earlier imports")).toBeOnTheScreen();
});

test("an unreadable row is named", async () => {
  await chooseFile(`${HEADER}\n2026-09-01,Bakery,-4.00,96.00\n2026-09-02,Cinema,nine,87.00`);
  expect(await screen.findByText(/We can’t read the amount on row 3/)).toBeOnTheScreen();
});
