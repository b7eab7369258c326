import { createHash, randomUUID, verify, X509Certificate } from "node:crypto";
import { addDays, getUtcDate } from "@bideworth/domain/calendar";
import { Router } from "express";
import { omitReports } from "./bankState.js";

const CONSENT_STATUSES = {
  pending: "received",
  valid: "valid",
  rejected: "rejected",
  expired: "expired",
  revoked: "revokedByPsu",
  deleted: "terminatedByTpp",
};

export function sendBerlinError(response, status, code) {
  response.status(status).json({ tppMessages: [{ category: "ERROR", code }] });
}

function hasValidSignature(request) {
  const [, headerNames, signature] =
    request.get("Signature")?.match(/headers="(.+?)",signature="(.+?)"/) ?? [];
  const digest = createHash("sha256")
    .update(request.rawBody ?? "")
    .digest("base64");
  if (
    !headerNames?.startsWith("digest x-request-id") ||
    request.get("Digest") !== `SHA-256=${digest}`
  )
    return false;
  const lines = headerNames.split(" ").map((name) => `${name}: ${request.get(name)}`);
  const { publicKey } = new X509Certificate(
    Buffer.from(request.get("TPP-Signature-Certificate"), "base64"),
  );
  return verify(
    "sha256",
    Buffer.from(lines.join("\n")),
    publicKey,
    Buffer.from(signature, "base64"),
  );
}

function addConsentRoutes(router, bank, { baseUrl, flow }) {
  const getPageLink = (consentId) => ({ href: `${baseUrl}/consent-page/${consentId}` });
  const getAuthorisationLink = (consentId) => ({
    href: `/v1/consents/${consentId}/authorisations/1`,
  });

  router.param("consentId", (request, response, next, consentId) => {
    request.consent = bank.findConsent(consentId);
    return request.consent ? next() : sendBerlinError(response, 403, "CONSENT_UNKNOWN");
  });

  router.post("/v1/consents", (request, response) => {
    const lastDate = addDays(getUtcDate(bank.clock.getNow()), bank.maxConsentDays);
    const [validUntil] = [request.body.validUntil, lastDate].sort();
    const { id } = bank.createConsent({
      terms: { ...request.body, validUntil },
      expiresAt: new Date(addDays(validUntil, 1)),
      successUrl: request.get("TPP-Redirect-URI"),
      failureUrl: request.get("TPP-Nok-Redirect-URI"),
    });
    const linksByFlow = {
      redirect: { scaRedirect: getPageLink(id) },
      confirmation: {
        startAuthorisation: { href: `${request.baseUrl}/v1/consents/${id}/authorisations` },
      },
      oauth: { scaOAuth: { href: `${baseUrl}/oauth/.well-known/oauth-authorization-server` } },
    };
    response
      .status(201)
      .json({ consentId: id, consentStatus: "received", _links: linksByFlow[flow] });
  });

  router.post("/v1/consents/:consentId/authorisations", ({ consent }, response) => {
    response.status(201).json({
      scaStatus: "received",
      authorisationId: "1",
      _links: {
        scaRedirect: getPageLink(consent.id),
        confirmation: getAuthorisationLink(consent.id),
      },
    });
  });

  router.get("/consent-page/:consentId", ({ consent, query }, response) => {
    if (query.decision !== "approve") {
      consent.status = "rejected";
      return response.redirect(consent.failureUrl);
    }
    const successUrl = new URL(consent.successUrl);
    if (flow === "confirmation") {
      consent.confirmationCode = randomUUID();
      successUrl.searchParams.append("state", query.state);
      successUrl.searchParams.append("code", consent.confirmationCode);
    } else {
      bank.approveConsent(consent);
    }
    return response.redirect(successUrl.href);
  });

  router.put("/v1/consents/:consentId/authorisations/1", ({ consent, body }, response) => {
    if (body.confirmationCode === consent.confirmationCode) bank.approveConsent(consent);
    else consent.status = "rejected";
    response.json({
      scaStatus: consent.status === "valid" ? "finalised" : "failed",
      _links: { scaStatus: getAuthorisationLink(consent.id) },
    });
  });

  router.get("/v1/consents/:consentId", ({ consent }, response) => {
    const { combinedServiceIndicator, ...terms } = consent.terms;
    const lastActionDate = getUtcDate(bank.clock.getNow());
    response.json({ ...terms, lastActionDate, consentStatus: CONSENT_STATUSES[consent.status] });
  });

  router.delete("/v1/consents/:consentId", ({ consent }, response) => {
    consent.status = "deleted";
    response.sendStatus(204);
  });
}

function addAccountRoutes(router, bank, { flow, listPath, listName, reportName, getAccounts }) {
  function checkConsent(request, response, next) {
    const consent = bank.findConsent(request.get("Consent-ID"));
    if (!consent) return sendBerlinError(response, 400, "CONSENT_UNKNOWN");
    if (flow === "oauth" && bank.findGrant(request)?.consentId !== consent.id)
      return sendBerlinError(response, 401, "TOKEN_EXPIRED");
    if (consent.status === "expired") return sendBerlinError(response, 401, "CONSENT_EXPIRED");
    if (consent.status !== "valid" || getAccounts().length === 0)
      return sendBerlinError(response, 401, "CONSENT_INVALID");
    const waitSeconds = request.get("PSU-IP-Address")
      ? 0
      : bank.countUnattendedRead(consent, request);
    if (waitSeconds)
      return sendBerlinError(response.set("Retry-After", waitSeconds), 429, "ACCESS_EXCEEDED");
    request.consent = consent;
    request.account = getAccounts().find(
      ({ resourceId }) => resourceId === request.params.resourceId,
    );
    return next();
  }

  router.get(listPath, checkConsent, (request, response) => {
    response.json({ [listName]: getAccounts().map(omitReports) });
  });

  router.get(`${listPath}/:resourceId/balances`, checkConsent, ({ account }, response) => {
    response.json({ balances: account.balances });
  });

  router.get(`${listPath}/:resourceId/transactions`, checkConsent, (request, response) => {
    const { account, consent, query } = request;
    if (!bank.isPeriodPermitted(consent, query.dateFrom))
      return sendBerlinError(response, 400, "PERIOD_INVALID");
    const { booked = [], pending } = account.transactions;
    const { rows, nextPath } = bank.getPage(
      request,
      booked.filter(({ bookingDate }) => !bookingDate || bookingDate >= query.dateFrom),
    );
    return response.json({
      [reportName]: {
        booked: rows,
        pending: query.bookingStatus === "both" && !nextPath ? pending : undefined,
        _links: {
          account: { href: `${listPath}/${account.resourceId}` },
          next: nextPath && { href: nextPath },
        },
      },
    });
  });
}

/** flow is "redirect", "confirmation" or "oauth". The confirmation flow also requires signatures. */
export function createBerlinGroupApi(bank, { baseUrl, flow }) {
  const router = Router();
  router.use("/v1", (request, response, next) => {
    response.set("X-Request-ID", request.get("X-Request-ID"));
    if (!request.socket.authorized) return sendBerlinError(response, 401, "CERTIFICATE_INVALID");
    if (flow === "confirmation" && !hasValidSignature(request))
      return sendBerlinError(response, 401, "SIGNATURE_INVALID");
    return next();
  });
  addConsentRoutes(router, bank, { baseUrl, flow });
  addAccountRoutes(router, bank, {
    flow,
    listPath: "/v1/accounts",
    listName: "accounts",
    reportName: "transactions",
    getAccounts: () => bank.berlinAccounts,
  });
  addAccountRoutes(router, bank, {
    flow,
    listPath: "/v1/card-accounts",
    listName: "cardAccounts",
    reportName: "cardTransactions",
    getAccounts: () => bank.berlinCardAccounts,
  });
  return router;
}
