/**
 * The text of each alert, shared by its notification, its e-mail and the list. It appears on lock
 * screens, so it is fixed: no amounts, merchants, countries or message text.
 */
export const ALERT_TEXTS = {
  reconnect: {
    title: "A bank needs reconnecting",
    body: "Its balances have stopped updating. Reconnect it from Accounts.",
  },
  reconnect_soon: {
    title: "A bank connection ends soon",
    body: "Reconnect it within a week to keep its balances up to date.",
  },
  unexpected_charge: {
    title: "A charge needs a look",
    body: "It is new, or higher than usual. Tell us whether you know it.",
  },
  advisor_message: {
    title: "New message from your advisor",
    body: "Open the conversation to read it.",
  },
  task: {
    title: "Your advisor needs something",
    body: "A task or a document request is waiting for you.",
  },
  residency_limit: {
    title: "Check your day count",
    body: "You are near or over a limit. Take a look before you travel.",
  },
  unassigned_days: {
    title: "Some days have no country",
    body: "Fill them in while you still remember where you were.",
  },
  checkup: {
    title: "Your Tax Checkup found something",
    body: "See what needs you to get back to All clear.",
  },
};
