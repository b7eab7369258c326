import { randomUUID } from "node:crypto";
import { linkBank } from "@bideworth/backend/tests/support/bankLinking.js";
import { waitUntil } from "@bideworth/backend/tests/support/waitUntil.js";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { setUpServerCluster } from "./serverCluster";

const STATEMENT_ROW_COUNT = 2000;
const STATEMENT_CSV = [
  "Date,Description,Amount (EUR),Balance",
  ...Array.from(
    { length: STATEMENT_ROW_COUNT },
    (_, index) => `2026-06-01,Shop ${index},-1.00,${STATEMENT_ROW_COUNT - index}.00`,
  ),
].join("\n");

const cluster = setUpServerCluster({ serverCount: 1 });
const getTableChecksums = () => cluster.callBackend("getTableChecksums");

// Each function returns `sendRequest`, which repeats the same request, and `assertComplete`.

function prepareImport(client) {
  const fields = {
    importId: randomUUID(),
    choices: JSON.stringify({ defaultTarget: { name: "Everyday", type: "current" } }),
  };
  return {
    sendRequest: () =>
      client
        .post("/statement-imports")
        .field(fields)
        .attach("file", Buffer.from(STATEMENT_CSV), "statement.csv"),
    async assertComplete(initialChecksums) {
      const { transactions } = await getTableChecksums();
      expect(transactions.rowCount - initialChecksums.transactions.rowCount).toBe(
        STATEMENT_ROW_COUNT,
      );
      expect((await client.get("/accounts")).body.accounts).toMatchObject([{ balance: "1.00" }]);
    },
  };
}

async function prepareMerge(client) {
  const listTransactions = async () => (await client.get("/transactions")).body.transactions;
  await linkBank(client, { institutionId: "norte" });
  const { accounts: originalAccounts } = (await client.get("/accounts")).body;
  const originalIds = (await listTransactions()).map(({ id }) => id);
  const { connectionId } = await linkBank(client, { institutionId: "norte" });
  const { accounts } = (await client.get("/accounts")).body;
  const duplicate = accounts.find((account) => account.connectionId === connectionId);
  return {
    sendRequest: () =>
      client
        .post(`/accounts/${duplicate.id}/merge`)
        .send({ keptAccountId: originalAccounts[0].id }),
    async assertComplete() {
      expect((await client.get("/accounts")).body.accounts).toHaveLength(1);
      expect((await listTransactions()).map(({ id }) => id)).toEqual(originalIds);
    },
  };
}

function prepareUpload(client) {
  const clientId = randomUUID();
  const bytes = Buffer.from(createSamplePdf());
  return {
    sendRequest: () =>
      client.post("/documents").field({ clientId }).attach("file", bytes, "Ticket.pdf"),
    async assertComplete() {
      const { documents } = (await client.get("/documents")).body;
      expect(documents).toHaveLength(1);
      const { body } = await client.get(`/documents/${documents[0].id}/file`).responseType("blob");
      expect(body).toEqual(bytes);
    },
  };
}

/** Kills the server while sendRequest's transaction waits to write tableName. */
async function killServerAtWrite(tableName, sendRequest) {
  await cluster.callBackend("lockTable", { tableName });
  const rejection = expect(sendRequest()).rejects.toThrow();
  await waitUntil(() => cluster.callBackend("hasBlockedWrite", { tableName }));
  await cluster.killServers();
  await rejection;
  await cluster.callBackend("unlockTable", { tableName });
}

async function killServerAfterCommit(sendRequest) {
  const replacement = cluster.killServerBeforeResponse();
  await expect(sendRequest()).rejects.toThrow();
  await replacement;
}

describe.each([
  ["a statement import", prepareImport, "statement_import_accounts"],
  ["a merge", prepareMerge, "transactions"],
  ["an upload", prepareUpload, "documents"],
])("%s", (_name, prepareOperation, lastWrittenTableName) => {
  let operation;
  let initialChecksums;

  beforeEach(async () => {
    operation = await prepareOperation(cluster.createClient(await cluster.createMember()));
    initialChecksums = await getTableChecksums();
  });

  test("changes no table when the server is killed at its last write", async () => {
    await killServerAtWrite(lastWrittenTableName, operation.sendRequest);
    expect(await getTableChecksums()).toEqual(initialChecksums);
  });

  test("is stored once when it is repeated after a kill that lost the response", async () => {
    await killServerAfterCommit(operation.sendRequest);
    await operation.assertComplete(initialChecksums);
    const committedChecksums = await getTableChecksums();
    expect((await operation.sendRequest()).ok).toBe(true);
    expect(await getTableChecksums()).toEqual(committedChecksums);
  });
});

test("the cleanup job deletes the bytes of an upload whose server was killed", async () => {
  const countStrayFiles = async () => (await cluster.callBackend("listStrayFiles")).length;
  const { sendRequest } = prepareUpload(cluster.createClient(await cluster.createMember()));
  await killServerAtWrite("files", sendRequest);
  expect(await countStrayFiles()).toBeGreaterThan(0);

  await cluster.callBackend("rescheduleJobs", { jobName: "delete_unreferenced_bytes" });
  await waitUntil(async () => (await countStrayFiles()) === 0);
});
