import { TEST_DATE } from "@bideworth/backend/tests/support/testTime.js";
import { TEST_LOGINS, TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { MEMBER_ROUTES } from "@bideworth/mobile/src/navigation/routes";
import { useResponseCacheStore } from "@bideworth/mobile/src/stores/responseCacheStore";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openTab, pressButton } from "../../support/interactions";
import { chooseShowing } from "../../support/moneySteps";
import { setUpTestApp } from "../../support/testApp";
import { getScreenParams, TAB_NAMES } from "./screenTable";

const SWEEP_TIMEOUT_MS = 300000;
const SEEDED_CURRENCY = String.raw`(?:[£€$]|\b(?:GBP|EUR|USD|CHF|AED)\b)`;
// A number beside a currency, with two decimals, or with a thousands separator.
const AMOUNT_PATTERN = new RegExp(
  String.raw`${SEEDED_CURRENCY}\s?\d|\d\s?${SEEDED_CURRENCY}|\d\.\d\d\b|\d,\d{3}`,
);
const TEXT_PROP_NAMES = [
  "children",
  "value",
  "placeholder",
  "content",
  "aria-label",
  "aria-valuetext",
  "accessibilityLabel",
  "accessibilityHint",
];

const app = setUpTestApp();
let member;
let screenParams;

/** Banks and advisors also write amounts in free text. */
async function addAmountsInText({ backend, client, userId }) {
  const { accounts } = (await client.get("/accounts")).data;
  await backend.callFunction(
    "@bideworth/backend/src/services/money/transactionIngestService.js",
    "ingestTransactions",
    {
      userId,
      accountId: accounts.find(({ name }) => name === "Travel card").id,
      transactions: [
        { date: TEST_DATE, amount: "-160.00", merchant: "Cash EUR 200.00", description: "CASH" },
      ],
      today: TEST_DATE,
    },
  );
  const { link } = (await client.get("/advisor")).data;
  const advisor = await backend.callFunction(
    "@bideworth/dev-backend/seed/seedAdvisor.js",
    "issueTestAdvisorToken",
  );
  await backend.createClient(advisor.token).post(`/advisor-api/threads/${link.threadId}/tasks`, {
    kind: "document_request",
    title: "Receipt for the £4,200 deposit",
  });
}

async function fetchSeededData(client) {
  const fetchData = async (path) => (await client.get(path)).data;
  const { accounts, properties } = await fetchData("/accounts");
  const findAccount = (name) => accounts.find((account) => account.name === name);
  return {
    card: findAccount("Travel card"),
    manualAccount: findAccount("US brokerage"),
    property: {
      ...properties[0],
      account: findAccount("Valencia flat"),
      mortgageAccount: findAccount("Valencia flat mortgage"),
    },
    documentId: (await fetchData("/documents")).documents.at(-1).id,
    share: (await fetchData("/partner-shares")).given[0],
    answers: await fetchData("/onboarding"),
  };
}

beforeAll(async () => {
  const { backend } = app;
  await backend.callFunction("@bideworth/dev-backend/seed/seedDatabase.js", "seedDatabase");
  const credentials = { email: TEST_LOGINS.member.email, password: TEST_PASSWORD };
  member = (await backend.createClient().post("/auth/login", credentials)).data;
  const client = backend.createClient(member.token);
  await addAmountsInText({ backend, client, userId: member.user.id });
  screenParams = getScreenParams(await fetchSeededData(client));
});

beforeEach(() => app.launchAs(member));

function waitForResponses() {
  return waitFor(() => {
    const entries = Object.values(useResponseCacheStore.getState().entries);
    expect(entries.filter(({ requestId, error }) => requestId || error)).toEqual([]);
  });
}

function listElementTexts({ props }) {
  const values = [...TEXT_PROP_NAMES.map((name) => props[name]), props.accessibilityValue?.text];
  return values.map((value) =>
    [value]
      .flat()
      .filter((part) => typeof part === "string" || typeof part === "number")
      .join(""),
  );
}

/** Returns the texts and accessibility labels of a mounted stack screen that hold an amount. */
async function listAmounts(routeName) {
  await waitForResponses();
  return screen
    .UNSAFE_getByType(MEMBER_ROUTES[routeName])
    .findAll((element) => typeof element.type === "string")
    .flatMap(listElementTexts)
    .filter((text) => AMOUNT_PATTERN.test(text));
}

async function listScreenAmounts(name) {
  if (TAB_NAMES.includes(name)) {
    await openTab(new RegExp(`^${name}`));
    return listAmounts("Tabs");
  }
  const { navigation } = screen.UNSAFE_getByType(MEMBER_ROUTES.Tabs).props;
  await act(async () => navigation.navigate(name, screenParams[name]));
  const amounts = await listAmounts(name);
  await act(async () => navigation.popToTop());
  return amounts;
}

/** Visits each named tab or screen, and returns `{ [name]: amounts }` for those that show any. */
async function collectAmounts(names) {
  const amountsByName = {};
  for (const name of names) {
    const amounts = await listScreenAmounts(name);
    if (amounts.length > 0) amountsByName[name] = amounts;
  }
  return amountsByName;
}

test("the table lists every tab and registered screen", () => {
  expect(screen.getAllByRole("tab")).toHaveLength(TAB_NAMES.length);
  expect(["Tabs", ...Object.keys(screenParams)].sort()).toEqual(Object.keys(MEMBER_ROUTES).sort());
});

test("the sweep finds amounts while balances are shown", async () => {
  const names = ["Home", "Account", "Accounts", "EditAccount", "NetWorth", "Transactions", "Vault"];
  expect(Object.keys(await collectAmounts(names))).toEqual(names);
});

test(
  "no screen holds an amount while balances are hidden",
  async () => {
    await pressButton("Hide balances");
    expect(await collectAmounts([...Object.keys(screenParams), ...TAB_NAMES])).toEqual({});
  },
  SWEEP_TIMEOUT_MS,
);

test("a partner's Home holds no amount while balances are hidden", async () => {
  await pressButton("Hide balances");
  await chooseShowing(/Sam Rivera/);
  await screen.findByText("Sam’s money");
  expect(await listAmounts("Tabs")).toEqual([]);
});
