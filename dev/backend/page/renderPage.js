import escapeHtml from "escape-html";

export function renderPage(title, bodyHtml) {
  return `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${escapeHtml(title)}</title>
<style>
  body { max-width: 1400px; margin: auto; padding: 16px; background: #fff5f7; color: #1a0f14; font: 15px/1.5 system-ui; }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr)); gap: 0 24px; overflow-wrap: anywhere; }
  iframe { width: 100%; height: 440px; border: 0; }
  summary, button { cursor: pointer; }
  article, details { margin: 12px 0; padding: 12px 16px; background: #fff; border: 1px solid #f0e2e6; border-radius: 16px; }
  pre { white-space: pre-wrap; font: inherit; }
  a { color: #b83b5b; }
  input, select { max-width: 100%; box-sizing: border-box; margin: 2px 0; padding: 8px; font: inherit; }
  button, .button { display: inline-block; padding: 10px 18px; background: #b83b5b; color: #fff; border: 0; border-radius: 12px; font: inherit; text-decoration: none; }
</style>
<h1>${escapeHtml(title)}</h1><main>${bodyHtml}</main></html>`;
}
