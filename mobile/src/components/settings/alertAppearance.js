/** The Row icon and tone of each alert type. */
export const ALERT_APPEARANCES = {
  reconnect: { icon: "link", tone: "danger" },
  unexpected_charge: { icon: "card", tone: "warning" },
  advisor_message: { icon: "chatbubble", tone: "info" },
  task: { icon: "checkbox", tone: "secondary" },
  residency_limit: { icon: "earth", tone: "primary" },
  checkup: { icon: "shield-checkmark", tone: "success" },
};
