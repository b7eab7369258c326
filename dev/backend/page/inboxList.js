// Runs in the browser, on the markup of inboxPanel.js.
const POLL_INTERVAL_MS = 1000;
const PREVIEW_URL = "http://localhost:8081";

const emailList = document.getElementById("emailList");

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** An app link opens only an installed app, so this gives its path to the browser preview. */
function createPreviewLink(text) {
  const linkPath = /\/open\/\w+/.exec(text)?.[0];
  if (!linkPath) return "";
  const properties = { href: PREVIEW_URL + linkPath, target: "_blank" };
  return createElement("a", properties, "Open its link in the browser preview");
}

function createEmailItem({ to, subject, text, html }) {
  return createElement(
    "details",
    { name: "email" },
    createElement("summary", {}, createElement("strong", {}, subject), ` to ${to}`),
    createPreviewLink(text),
    createElement("pre", {}, text),
    createElement("iframe", { title: "HTML version", srcdoc: `<base target="_blank">${html}` }),
  );
}

async function refreshInbox() {
  const emails = await (await fetch("/dev/emails")).json();
  const newEmails = emails.toReversed().slice(emailList.childElementCount);
  for (const email of newEmails) emailList.prepend(createEmailItem(email));
  if (newEmails.length > 0) emailList.firstElementChild.open = true;
}

// The inbox is in the server's memory, so it is empty again after a restart.
setInterval(() => refreshInbox().catch(() => emailList.replaceChildren()), POLL_INTERVAL_MS);
await refreshInbox();
