// Turns a file and the user's choices into either the next question or a complete import plan.
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { isDebtType } from "@bideworth/domain/money";
import { listImportEntries } from "../../repositories/money/statementImportRepository.js";
import { runInWorker } from "../../utils/workerPool.js";
import { assertFeature } from "../plans/entitlementService.js";
import { listAccountsInView } from "./accountService.js";

const PARSER_URL = new URL("../../statements/parseStatement.js", import.meta.url);
const PARSE_TIMEOUT_MS = MINUTE_MS;
const MAX_LABEL_LENGTH = 40;

/** Returns `{ statement }`, or `{ question }` when the file cannot be read without an answer. */
async function parseInWorker(bytes, options) {
  try {
    const statement = await runInWorker({
      moduleUrl: PARSER_URL,
      exportName: "runParseTask",
      input: { bytes, options },
      timeoutMs: PARSE_TIMEOUT_MS,
    });
    return { statement };
  } catch (error) {
    if (error.code !== "statement_ambiguous") throw error;
    return { question: error.details.question };
  }
}

/** Returns a name such as "Savings" as it is, and only the last four characters of a number. */
function getSourceLabel({ identifier }) {
  if (!identifier) return null;
  const text = identifier.replace(/\p{Cc}/gu, "");
  return /\d{4}/.test(text)
    ? `•••• ${text.replace(/\W|(?<=\d\W?)[A-Z]{3}$/g, "").slice(-4)}`
    : text.slice(0, MAX_LABEL_LENGTH);
}

/** source is an account of the file. It is undefined while the file cannot be read yet. */
function createAccountQuestion({ source, accountIndex, accounts, entries }) {
  const label = source && getSourceLabel(source);
  const suggestedEntry = entries.findLast(
    (entry) => label && entry.label === label && accounts.some(({ id }) => id === entry.accountId),
  );
  return {
    type: "account",
    accountIndex,
    source: source && {
      label,
      currency: source.currency,
      accountType: source.accountType,
      transactionCount: source.transactions.length,
    },
    accounts,
    suggestedAccountId: suggestedEntry?.accountId,
  };
}

/** Returns `{ account }`, which has no id when it is new, or the `{ questionType }` to ask first. */
function resolveTarget(source, target, eligibleAccounts) {
  if (!target?.name) {
    const account = eligibleAccounts.find(({ id }) => id === target?.accountId);
    return account ? { account } : { questionType: "account" };
  }
  const currency = source.currency ?? target.currency;
  const balance = source.closingBalance ?? target.balance;
  if (!currency) return { questionType: "currency" };
  if (!balance) return { questionType: "balance", currency };
  return { account: { name: target.name, type: target.type, currency, balance } };
}

function planItems(sources, { choices, accounts, entries }) {
  const items = [];
  for (const [accountIndex, source] of sources.entries()) {
    const target = choices.targets[accountIndex] ?? (sources.length === 1 && choices.defaultTarget);
    const eligibleAccounts = accounts.filter(
      (account) =>
        account.currency === (source.currency ?? account.currency) &&
        !items.some((item) => item.account === account),
    );
    const { account, questionType, currency } = resolveTarget(source, target, eligibleAccounts);
    if (questionType === "account") {
      const context = { source, accountIndex, accounts: eligibleAccounts, entries };
      return { question: createAccountQuestion(context) };
    }
    if (questionType) {
      return { question: { type: questionType, accountIndex, currency, accountType: target.type } };
    }
    if (source.isBalanceSignOpen && Number(source.closingBalance) > 0 && isDebtType(account.type)) {
      const options = [{ value: "owed" }, { value: "credit" }];
      return { question: { type: "balanceSign", example: source.closingBalance, options } };
    }
    items.push({ source, account, label: getSourceLabel(source) });
  }
  return { items };
}

/** Maps each layout key to the latest answers given for one of the chosen accounts. */
function getSavedAnswers(entries, targets) {
  return Object.fromEntries(
    entries
      .filter((entry) => targets.some(({ accountId }) => accountId === entry.accountId))
      .map(({ layoutKey, answers }) => [layoutKey, answers]),
  );
}

function isCardTarget(target, accounts) {
  const account = accounts.find(({ id }) => id === target.accountId) ?? target;
  return account.type === "card";
}

/**
 * Returns `{ question }`, or `{ items, layoutKey, answers, hasSavedAnswers }`. An item pairs `source`,
 * an account of the file, with the `account` that receives it. The account is asked first, because
 * the answers saved with it can settle the other questions.
 */
export async function planImport(dependencies, { userId, bytes, choices }) {
  await assertFeature(dependencies, { userId, feature: "money" });
  const allAccounts = await listAccountsInView(dependencies, { userId });
  const accounts = allAccounts.filter(({ type }) => type !== "property");
  const entries = await listImportEntries(dependencies.database, userId);
  const targets = [choices.defaultTarget, ...Object.values(choices.targets)].filter(Boolean);
  const savedAnswers = choices.usesSavedAnswers ? getSavedAnswers(entries, targets) : {};
  const isCardAccount = targets.some((target) => isCardTarget(target, accounts));

  const options = { ...choices.answers, savedAnswers, isCardAccount };
  const { statement, question } = await parseInWorker(bytes, options);
  if (question) {
    return {
      question: targets.length > 0 ? question : createAccountQuestion({ accounts, entries }),
    };
  }
  const [openQuestion] = statement.openQuestions;
  if (openQuestion && targets.length > 0) return { question: openQuestion };

  const { layoutKey } = statement;
  const answers = { ...savedAnswers[layoutKey], ...choices.answers };
  return {
    ...planItems(statement.accounts, { choices, accounts, entries }),
    layoutKey,
    answers,
    hasSavedAnswers: Object.keys(answers).length > Object.keys(choices.answers).length,
  };
}
