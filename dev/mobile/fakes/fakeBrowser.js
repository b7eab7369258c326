/** Set `outcome` to "approve", "deny" or "close" to script what the user does on the opened page. */
export function createFakeBrowser() {
  const browser = {
    outcome: "approve",
    openedUrls: [],
    async openAuthSession(url, returnUrl) {
      browser.openedUrls.push(url);
      const approvalUrl = `${returnUrl}?${url.split("?")[1]}`;
      return { approve: approvalUrl, deny: `${approvalUrl}&error=access_denied`, close: null }[
        browser.outcome
      ];
    },
    async openUrl(url) {
      browser.openedUrls.push(url);
    },
    openSystemSettings: () => browser.openUrl("app-settings:"),
  };
  return browser;
}
