import escapeHtml from "escape-html";

function renderEmailHtml({ to, subject, text, html }) {
  const frameHtml = escapeHtml(`<base target="_blank">${html}`);
  return `<article><strong>${escapeHtml(subject)}</strong> to ${escapeHtml(to)}<pre>${escapeHtml(text)}</pre>
    <details><summary>HTML version</summary>
    <iframe title="HTML version" srcdoc="${frameHtml}" style="width:100%;height:440px;border:0"></iframe>
    </details></article>`;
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
