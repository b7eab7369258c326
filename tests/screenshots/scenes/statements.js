import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

const CURRENT_ACCOUNT_CSV = `Fecha;Concepto;Importe;Divisa;Saldo
01/09/2026;Nómina Estudio Norte;2.450,00;EUR;5.120,40
03/09/2026;Mercado de la Ribera;-62,15;EUR;5.058,25
05/09/2026;Alquiler septiembre Calle Mayor 14;-950,00;EUR;4.108,25
09/09/2026;Renfe;-48,60;EUR;4.019,65`;
const CARD_CSV = "2026-09-02,Marina Grill,184.00,46.20\n2026-09-04,Metro Card,50.00,12.55";
const EXTREME_CSV = `Date,Description,Amount (EUR),Balance
01.09.2026,International transfer to Palm Jumeirah Residential Developments escrow,-123456789.12,-123456789.12
02.09.2026,,-864197532.75,-987654321.87`;

async function openImport({ logIn, pressButton }, login) {
  await logIn(login);
  await pressButton("See all accounts");
  await pressButton(/Import a statement/);
}

async function chooseFile({ page, pressButton }, name, text) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton("Choose a file");
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
}

async function captureAnswer({ captureScreen, pressButton, pressElement }, screenName, optionName) {
  await pressElement("radio", optionName);
  await captureScreen(screenName);
  await pressButton("Continue");
}

export async function captureImport(driver) {
  const { captureScreen, pressButton, waitForText } = driver;
  await openImport(driver, TEST_LOGINS.member);
  await chooseFile(driver, "movimientos-septiembre.csv", CURRENT_ACCOUNT_CSV);
  await captureAnswer(driver, "account", /Cuenta corriente/);
  await captureAnswer(driver, "date-order", /1 September/);
  await waitForText("Closing balance");
  await captureScreen("preview");
  await pressButton(/^Import \d/);
  await waitForText("Statement imported");
  await captureScreen("result");
  await pressButton("Import another");
  await chooseFile(driver, "statement.pdf", "%PDF-1.7");
  await waitForText("Nothing was imported");
  await captureScreen("refused");
  await pressButton(/^Undo movimientos/);
  await captureScreen("undo");
}

export async function captureQuestions(driver) {
  const { captureScreen, fillField, pressButton, waitForText } = driver;
  await openImport(driver, TEST_LOGINS.member);
  await captureScreen("start");
  await chooseFile(driver, "card.csv", CARD_CSV);
  await driver.page.getByText("New account").click();
  await fillField("Account name", "Dubai card");
  await captureAnswer(driver, "new-account", "Credit card");
  await captureAnswer(driver, "column", /Column 3/);
  await captureAnswer(driver, "purchase-sign", /Money out/);
  await captureAnswer(driver, "currency", /AED/);
  await fillField("Balance in AED", "234");
  await captureScreen("balance");
  await pressButton("Continue");
  await waitForText("Closing balance");
  await captureScreen("new-account-preview");
}

export async function captureExtremes(driver) {
  const { captureScreen, fillField, pressButton, waitForText } = driver;
  await openImport(driver, TEST_LOGINS.member);
  await chooseFile(driver, "AccountStatement_1014567890123_01Sep2026_30Sep2026.csv", EXTREME_CSV);
  await driver.page.getByText("New account").click();
  await fillField("Account name", "Private banking overdraft for the Palm Jumeirah villa");
  await pressButton("Continue");
  await captureAnswer(driver, "extreme-date-order", /1 September/);
  await waitForText("Closing balance");
  await captureScreen("extreme-preview");
}
