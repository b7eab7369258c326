import { issueTestAdvisorToken, TEST_ADVISOR } from "../seed/seedAdvisor.js";

/** A minimal console. Its script runs in the browser and calls the real advisor API. */
export const advisorPanel = {
  addRoutes(router, { dependencies }) {
    router.post("/advisor/token", async (request, response) => {
      response.json(await issueTestAdvisorToken(dependencies));
    });
    router.get("/advisor/console.js", (request, response) => {
      response.sendFile("advisorConsole.js", { root: import.meta.dirname });
    });
  },

  renderHtml: () => `<h2>Advisor: ${TEST_ADVISOR.displayName}</h2>
<article>
  <p id="advisorStatus" role="status">Act as the advisor here, and answer in the app.</p>
  <h3>Invites</h3>
  <ul id="inviteList"></ul>
  <form id="inviteForm"><p><label>Invite <input name="email" type="email" required></label> <button>Send invite</button></p></form>
  <h3>Thread</h3>
  <p><label>Member <select id="threadSelect"></select></label></p>
  <div id="threadSection" hidden>
    <ul id="messageList"></ul>
    <form id="messageForm"><p><label>Message <input name="body" required></label> <button>Send message</button></p></form>
    <form id="fileForm"><p><label>PDF, photo or m4a <input name="file" type="file" required></label> <button>Send file</button></p></form>
    <h3>Tasks</h3>
    <ul id="taskList"></ul>
    <form id="taskForm"><p>
      <label>Title <input name="title" required></label>
      <select name="kind" aria-label="Kind"><option value="general">Task</option><option value="document_request">Document request</option></select>
      <button>Assign</button>
    </p></form>
  </div>
</article>
<script type="module" src="/dev/advisor/console.js"></script>`,
};
