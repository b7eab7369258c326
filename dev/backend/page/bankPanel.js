import { parsePositiveAmount } from "@bideworth/domain/money";
import escapeHtml from "escape-html";
import { FAKE_INSTITUTIONS } from "../fakes/fakeInstitutions.js";
import { renderPage } from "./renderPage.js";

const BANK_OPTIONS_HTML = FAKE_INSTITUTIONS.filter(({ accounts }) => accounts.length > 0)
  .map(({ id, name }) => `<option value="${id}">${escapeHtml(name)}</option>`)
  .join("");

function renderForm(path, fieldsHtml, buttonLabel) {
  return `<form method="post" action="/dev/banks/${path}"><p>
    <select name="institutionId" aria-label="Bank">${BANK_OPTIONS_HTML}</select>
    ${fieldsHtml} <button>${buttonLabel}</button></p></form>`;
}

export const bankPanel = {
  addRoutes(router, { dependencies: { bankProvider } }) {
    // Expo Go and the browser preview cannot open the app's own scheme, so they pass returnUrl.
    router.get("/banks/:institutionId/consent", (request, response) => {
      const { state, returnUrl = "/connections/callback" } = request.query;
      const { name } = FAKE_INSTITUTIONS.find(({ id }) => id === request.params.institutionId);
      const approvalUrl = escapeHtml(`${returnUrl}?${new URLSearchParams({ state })}`);
      const bodyHtml = `<article><p>Let Bideworth read your balances and transactions for 90 days?</p>
        <a class="button" href="${approvalUrl}">Allow</a> <a href="${approvalUrl}&amp;error=access_denied">Deny</a></article>`;
      response.send(renderPage(name, bodyHtml));
    });

    router.post("/banks/charges", ({ body: { institutionId, merchant, amount } }, response) => {
      bankProvider.addCharge({
        institutionId,
        merchant,
        amount: `-${parsePositiveAmount(amount, "EUR")}`,
      });
      response.redirect(303, "/dev");
    });

    router.post("/banks/ended-consents", ({ body: { institutionId } }, response) => {
      bankProvider.endConsents({ institutionId });
      response.redirect(303, "/dev");
    });

    router.post("/banks/failures", ({ body: { institutionId, failureCode } }, response) => {
      bankProvider.setFailure({ institutionId, failureCode: failureCode || null });
      response.redirect(303, "/dev");
    });
  },

  renderHtml() {
    const chargeFieldsHtml = `<input name="merchant" aria-label="Merchant" value="Gadget Depot" size="14" required>
      <input name="amount" aria-label="Amount" value="89.00" size="6" required>`;
    const failureFieldHtml = `<select name="failureCode" aria-label="Behaviour">
      <option value="bank_unavailable">is down</option><option value="bank_rate_limited">answers 429</option>
      <option value="">works</option></select>`;
    return `<h2>Banks</h2><article>
      <p>In the app, connect <strong>Banque Lumière</strong> for a duplicate pair, <strong>Banca Aurora</strong>
      for a consent that ends at the next refresh, or <strong>Harbour Building Society</strong> for a failed link.</p>
      <p>After any change below, refresh in the app. It applies to everyone who has connected that bank.</p>
      ${renderForm("charges", chargeFieldsHtml, "Add a charge")}
      ${renderForm("ended-consents", "", "End its consents")}
      ${renderForm("failures", failureFieldHtml, "Set")}</article>`;
  },
};
