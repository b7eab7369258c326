import assert from "node:assert/strict";
import { test } from "node:test";
import { renderEmail } from "./renderEmail.js";

test("the action's address is in both the text and the HTML", () => {
  const action = { label: "Open", url: "https://api.example.com/open/vault" };
  const { text, html } = renderEmail({ subject: "Subject", paragraphs: ["Body"], action });
  assert.equal(text, `Body\n\nOpen: ${action.url}`);
  assert.ok(html.includes(`href="${action.url}"`));
});

test("markup in any field stays text in the HTML", () => {
  const markup = '"><b>';
  const { html } = renderEmail({
    subject: markup,
    paragraphs: [markup],
    code: markup,
    action: { label: markup, url: markup },
    footnote: markup,
  });
  assert.doesNotMatch(html, /<b>/);
});
