// Runs in the browser, on the markup of advisorPanel.js.
const POLL_INTERVAL_MS = 2000;

const { token } = await (await fetch("/dev/advisor/token", { method: "POST" })).json();
const getElement = (id) => document.getElementById(id);
const getThreadPath = () => `/threads/${getElement("threadSelect").value}`;
const renderedJsonById = new Map();

async function callApi(method, path, body) {
  const isMultipart = body instanceof FormData;
  const response = await fetch(`/advisor-api${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(!isMultipart && { "Content-Type": "application/json" }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  if (!response.ok) throw new Error((await response.json()).message);
  return response;
}

async function fetchJson(path) {
  return (await callApi("GET", path)).json();
}

/** crypto.randomUUID is missing over plain HTTP, but every object URL ends with a random UUID. */
function createUuid() {
  return URL.createObjectURL(new Blob()).slice(-36);
}

async function runAction(action) {
  try {
    await action();
    await refreshConsole();
    getElement("advisorStatus").textContent = "Done.";
  } catch (error) {
    getElement("advisorStatus").textContent = error.message;
  }
}

function createLink(label, action) {
  const link = Object.assign(document.createElement("a"), { href: "#", textContent: label });
  link.style.marginLeft = "12px";
  link.addEventListener("click", (event) => {
    event.preventDefault();
    runAction(action);
  });
  return link;
}

async function openFile(path) {
  window.open(URL.createObjectURL(await (await callApi("GET", path)).blob()));
}

function createMessageItem({ senderRole, body, fileName, mediaUrl }) {
  const item = document.createElement("li");
  item.append(`${senderRole}: `, body ?? createLink(fileName, () => openFile(mediaUrl)));
  return item;
}

function createInviteItem({ id, email, status }) {
  const item = document.createElement("li");
  item.append(`${email} (${status})`);
  if (status === "invited")
    item.append(createLink("Withdraw", () => callApi("DELETE", `/invites/${id}`)));
  return item;
}

async function promptAndReject(taskPath) {
  const reason = prompt("Reason");
  if (reason) await callApi("POST", `${taskPath}/reject`, { reason });
}

function createTaskItem({ id, title, status, documentStatus }) {
  const path = `/tasks/${id}`;
  const item = document.createElement("li");
  item.append(`${title} (${documentStatus ?? status})`);
  if (documentStatus && documentStatus !== "requested") {
    item.append(
      createLink("Open", () => openFile(`${path}/document`)),
      createLink("Review", () => callApi("POST", `${path}/review`)),
      createLink("Reject", () => promptAndReject(path)),
    );
  }
  item.append(createLink("Withdraw", () => callApi("DELETE", path)));
  return item;
}

/** Skips unchanged values, so that polling does not close an open menu. */
function renderChildren(id, values, createChild) {
  if (renderedJsonById.get(id) === JSON.stringify(values)) return;
  renderedJsonById.set(id, JSON.stringify(values));
  getElement(id).replaceChildren(...values.map(createChild));
}

async function refreshConsole() {
  const { invites } = await fetchJson("/invites");
  renderChildren("inviteList", invites, createInviteItem);
  const { threads } = await fetchJson("/threads");
  const selectedId = getElement("threadSelect").value;
  renderChildren(
    "threadSelect",
    threads,
    ({ id, email }) => new Option(email, id, false, id === selectedId),
  );
  getElement("threadSection").hidden = threads.length === 0;
  if (threads.length === 0) return;

  const { messages } = await fetchJson(`${getThreadPath()}/messages`);
  const { tasks } = await fetchJson(`${getThreadPath()}/tasks`);
  renderChildren("messageList", messages, createMessageItem);
  renderChildren("taskList", tasks, createTaskItem);
}

function handleSubmit(formId, sendForm) {
  const form = getElement(formId);
  form.addEventListener("submit", (event) => {
    event.preventDefault();
    runAction(async () => {
      await sendForm(new FormData(form));
      form.reset();
    });
  });
}

handleSubmit("inviteForm", (fields) => callApi("POST", "/invites", Object.fromEntries(fields)));
handleSubmit("taskForm", (fields) =>
  callApi("POST", `${getThreadPath()}/tasks`, Object.fromEntries(fields)),
);
handleSubmit("messageForm", (fields) =>
  callApi("POST", `${getThreadPath()}/messages`, {
    clientId: createUuid(),
    body: fields.get("body"),
  }),
);
handleSubmit("fileForm", (fields) => {
  fields.set("clientId", createUuid());
  fields.set("kind", fields.get("file").name.endsWith(".m4a") ? "voice" : "file");
  return callApi("POST", `${getThreadPath()}/messages`, fields);
});
getElement("threadSelect").addEventListener("change", refreshConsole);
setInterval(refreshConsole, POLL_INTERVAL_MS);
await refreshConsole();
