// Runs the open banking tests, and validates their traffic against the official OpenAPI definitions.
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parse as parseYaml } from "yaml";
import { createOpenApiValidator } from "./openApiValidator.js";

const USAGE =
  "Usage: node backend/scripts/checkOpenBanking.js <Berlin Group definition> <UK definition>";
const PROTOCOLS = ["berlin_group", "uk_open_banking"];
const TEST_DIRECTORY = path.join(import.meta.dirname, "../tests/openBanking");

function recordExchanges() {
  const directory = mkdtempSync(path.join(tmpdir(), "bideworth-traffic-"));
  try {
    const { status } = spawnSync(
      process.execPath,
      ["--test", "--test-reporter=dot", TEST_DIRECTORY],
      {
        env: { ...process.env, BANK_TRAFFIC_DIRECTORY: directory },
        stdio: "inherit",
      },
    );
    if (status !== 0) throw new Error(`The open banking tests exited with status ${status}`);
    return readdirSync(directory)
      .flatMap((fileName) =>
        readFileSync(path.join(directory, fileName), "utf8").trim().split("\n"),
      )
      .map((line) => JSON.parse(line));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Leaves out the browser's consent page, and the `page` parameter of the bank's own next links. */
function listApiExchanges(exchanges, protocol) {
  return exchanges
    .filter(
      (exchange) => exchange.protocol === protocol && !exchange.path.startsWith("/consent-page/"),
    )
    .map(({ query: { page, ...query }, ...exchange }) => ({ ...exchange, query }));
}

/** Prints the counts and each distinct problem. Returns true when there is traffic and no problem. */
function checkExchanges(protocol, exchanges, validateExchange) {
  const operationNames = new Set();
  const problems = exchanges.flatMap((exchange) => {
    const { operationName, requestProblems, responseProblems } = validateExchange(exchange);
    operationNames.add(operationName);
    // A test scripts a response to imitate a faulty bank.
    const bankProblems = exchange.isScripted ? [] : responseProblems;
    return [
      ...requestProblems.map((problem) => `${operationName} request: ${problem}`),
      ...bankProblems.map((problem) => `${operationName} response ${exchange.status}: ${problem}`),
    ];
  });
  const responseCount = exchanges.filter(({ isScripted }) => !isScripted).length;
  console.log(
    `${protocol}: ${operationNames.size} operations, ${exchanges.length} requests, ${responseCount} responses, ${problems.length} problems`,
  );
  for (const problem of new Set(problems)) console.log(`  ${problem}`);
  return exchanges.length > 0 && problems.length === 0;
}

const definitionPaths = process.argv.slice(2);
if (definitionPaths.length !== PROTOCOLS.length) {
  console.error(USAGE);
  process.exit(2);
}
const validators = definitionPaths.map((filePath) =>
  createOpenApiValidator(parseYaml(readFileSync(filePath, "utf8"))),
);
const allExchanges = recordExchanges();
for (const [index, protocol] of PROTOCOLS.entries()) {
  const exchanges = listApiExchanges(allExchanges, protocol);
  if (!checkExchanges(protocol, exchanges, validators[index])) process.exitCode = 1;
}
