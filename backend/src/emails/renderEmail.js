import escapeHtml from "escape-html";

/** Returns `{ subject, text, html }`. `code`, when given, is shown large above the paragraphs. */
export function renderEmail({ subject, paragraphs, code }) {
  const codeHtml = code
    ? `<p style="font-size:32px;font-weight:800;letter-spacing:6px">${escapeHtml(code)}</p>`
    : "";
  const paragraphsHtml = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join("");
  const html = `<!doctype html>
<html lang="en"><body style="margin:0;padding:24px;background:#FFF5F7;color:#1A0F14;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:480px;margin:auto;padding:24px;background:#FFFFFF;border:1px solid #F0E2E6;border-radius:16px">
<p style="margin:0;color:#B83B5B;font-weight:800">Bideworth</p>
<h1 style="font-size:22px">${escapeHtml(subject)}</h1>${codeHtml}${paragraphsHtml}
</div></body></html>`;
  return { subject, text: [code, ...paragraphs].filter(Boolean).join("\n\n"), html };
}
