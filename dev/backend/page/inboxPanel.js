export const inboxPanel = {
  addRoutes(router, { inbox }) {
    router.get("/emails", (request, response) => {
      response.json(inbox.listEmails(request.query.to));
    });
    router.get("/emails/list.js", (request, response) => {
      response.sendFile("inboxList.js", { root: import.meta.dirname });
    });
  },

  renderHtml: () => `<h2>Inbox</h2>
<p>Every e-mail since the server started, as it arrives.</p>
<div id="emailList"></div>
<script type="module" src="/dev/emails/list.js"></script>`,
};
