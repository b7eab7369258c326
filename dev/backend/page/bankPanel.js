import escapeHtml from "escape-html";
import { FAKE_INSTITUTIONS } from "../fakes/fakeInstitutions.js";
import { renderPage } from "./renderPage.js";

export const bankPanel = {
  addRoutes(router) {
    // Expo Go and the browser preview cannot open the app's own scheme, so they pass returnUrl.
    router.get("/banks/:institutionId/consent", (request, response) => {
      const { state, returnUrl = "/connections/callback" } = request.query;
      const { name } = FAKE_INSTITUTIONS.find(({ id }) => id === request.params.institutionId);
      const approvalUrl = escapeHtml(`${returnUrl}?${new URLSearchParams({ state })}`);
      const bodyHtml = `<article><p>Let Bideworth read your balances and transactions for 90 days?</p>
        <a class="button" href="${approvalUrl}">Allow</a> <a href="${approvalUrl}&amp;error=access_denied">Deny</a></article>`;
      response.send(renderPage(name, bodyHtml));
    });
  },
};
