import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { Router } from "express";
import { omitReports } from "./bankState.js";

const CONSENT_STATUSES = {
  pending: "AWAU",
  valid: "AUTH",
  rejected: "RJCT",
  expired: "EXPD",
  revoked: "CANC",
  deleted: "CANC",
};

export function sendUkError(response, status, errorCode) {
  response.status(status).json({ Errors: [{ ErrorCode: errorCode }] });
}

export function createUkApi(bank) {
  const router = Router();

  function createLinks({ originalUrl }, nextPath) {
    return { Self: bank.url + originalUrl, Next: nextPath && bank.url + nextPath };
  }

  function sendConsent(request, response, { id, status, terms, createdAt, expiresAt }) {
    const consent = {
      ...terms,
      ConsentId: id,
      Status: CONSENT_STATUSES[status],
      CreationDateTime: createdAt,
      StatusUpdateDateTime: bank.clock.getNow(),
      ExpirationDateTime: expiresAt,
    };
    response.json({ Data: consent, Risk: {}, Links: createLinks(request), Meta: {} });
  }

  function sendPage(request, response, listName, allRows) {
    const { rows, nextPath } = bank.getPage(request, allRows);
    const accountRows = rows.map((row) => ({ AccountId: request.params.accountId, ...row }));
    response.json({
      Data: { [listName]: accountRows },
      Links: createLinks(request, nextPath),
      Meta: {},
    });
  }

  function requirePermission(permission) {
    return (request, response, next) => {
      const consent = bank.findConsent(request.grant.consentId);
      if (!consent?.terms.Permissions.includes(permission))
        return sendUkError(response, 403, "U008");
      if (consent.status !== "valid") return sendUkError(response, 400, "U009");
      const isAttended = request.get("x-fapi-customer-ip-address");
      const waitSeconds = isAttended ? 0 : bank.countUnattendedRead(consent, request);
      if (waitSeconds) return response.status(429).set("Retry-After", waitSeconds).end();
      request.consent = consent;
      request.account = bank.ukAccounts.find(
        ({ AccountId }) => AccountId === request.params.accountId,
      );
      return next();
    };
  }

  router.use((request, response, next) => {
    response.set("x-fapi-interaction-id", request.get("x-fapi-interaction-id"));
    request.grant = bank.findGrant(request);
    return request.socket.authorized && request.grant ? next() : response.status(401).end();
  });

  router.use("/account-access-consents", ({ grant }, response, next) =>
    grant.consentId ? sendUkError(response, 403, "U008") : next(),
  );

  router.post("/account-access-consents", (request, response) => {
    const terms = request.body.Data;
    const createdAt = bank.clock.getNow();
    const latestExpiry = addMilliseconds(createdAt, bank.maxConsentDays * DAY_MS);
    const expiresAt = new Date(Math.min(Date.parse(terms.ExpirationDateTime), latestExpiry));
    sendConsent(request, response.status(201), bank.createConsent({ terms, createdAt, expiresAt }));
  });

  router.get("/account-access-consents/:consentId", (request, response) => {
    sendConsent(request, response, bank.findConsent(request.params.consentId));
  });

  router.delete("/account-access-consents/:consentId", ({ params }, response) => {
    bank.findConsent(params.consentId).status = "deleted";
    response.sendStatus(204);
  });

  router.get("/accounts", requirePermission("ReadAccountsDetail"), (request, response) => {
    sendPage(request, response, "Account", bank.ukAccounts.map(omitReports));
  });

  router.get(
    "/accounts/:accountId/balances",
    requirePermission("ReadBalances"),
    (request, response) => {
      sendPage(request, response, "Balance", request.account.balances);
    },
  );

  router.get(
    "/accounts/:accountId/transactions",
    requirePermission("ReadTransactionsDetail"),
    (request, response) => {
      const { fromBookingDateTime } = request.query;
      if (!bank.isPeriodPermitted(request.consent, fromBookingDateTime))
        return sendUkError(response, 403, "U028");
      const rows = request.account.transactions.filter(
        (row) => row.BookingDateTime >= fromBookingDateTime,
      );
      return sendPage(request, response, "Transaction", rows);
    },
  );

  return router;
}
