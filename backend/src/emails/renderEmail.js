import escapeHtml from "escape-html";

function renderCode(code) {
  return `<p style="padding:16px;background:#FFE4EA;border-radius:12px;font-size:32px;font-weight:800;letter-spacing:6px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderAction({ label, url }) {
  return `<p style="margin:24px 0 8px"><a href="${escapeHtml(url)}" style="display:block;padding:14px 16px;background:#B83B5B;border-radius:14px;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(label)}</a></p>`;
}

function renderHtml({ subject, paragraphs, code, action, footnote = "" }) {
  const bodyHtml = [
    code && renderCode(code),
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    action && renderAction(action),
  ]
    .filter(Boolean)
    .join("\n");

  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:#FFF5F7;color:#1A0F14;font:16px/1.5 system-ui,sans-serif;word-break:break-word">
<div style="max-width:480px;margin:auto">
<p style="margin:0 0 12px;padding-left:8px;border-left:4px solid #EF5E83;color:#B83B5B;font-size:20px;font-weight:800;line-height:1.1">Bideworth</p>
<div style="padding:24px 24px 16px;background:#FFFFFF;border:1px solid #F0E2E6;border-radius:16px">
<h1 style="margin:0;font-size:22px;line-height:1.25">${escapeHtml(subject)}</h1>
${bodyHtml}
</div>
<p style="color:#75666B;font-size:13px;text-align:center">${escapeHtml(footnote)}</p>
</div></body></html>`;
}

function renderText({ paragraphs, code, action, footnote }) {
  return [code, ...paragraphs, action && `${action.label}: ${action.url}`, footnote]
    .filter(Boolean)
    .join("\n\n");
}

/**
 * Returns `{ subject, text, html }` for content `{ subject, paragraphs, code?, action?, footnote? }`.
 * `code` is shown large above the paragraphs, and action `{ label, url }` as a button below them.
 */
export function renderEmail(content) {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
