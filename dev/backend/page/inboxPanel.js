import escapeHtml from "escape-html";

function renderEmailHtml({ to, subject, text }) {
  return `<article><strong>${escapeHtml(subject)}</strong> to ${escapeHtml(to)}<pre>${escapeHtml(text)}</pre></article>`;
}

export const inboxPanel = {
  addRoutes(router, { inbox }) {
    router.get("/emails", (request, response) => {
      response.json(inbox.listEmails(request.query.to));
    });
  },

  renderHtml({ inbox }) {
    return `<h2>Inbox</h2>${inbox.listEmails().map(renderEmailHtml).join("") || "<p>No e-mails yet. Reload to check again.</p>"}`;
  },
};
