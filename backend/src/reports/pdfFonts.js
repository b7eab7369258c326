import { createRequire } from "node:module";
import { openSync } from "fontkit";

const require = createRequire(import.meta.url);

// The built-in PDF fonts cover Western European letters only.
export const REGULAR_FONT = require.resolve("dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf");
export const BOLD_FONT = require.resolve("dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf");
// Despite its name, this file covers Unicode's whole Basic Multilingual Plane.
const FALLBACK_FONT = require.resolve("@fontsource/unifont/files/unifont-latin-400-normal.woff");

const RIGHT_TO_LEFT_SPACE_PATTERN =
  /(?<=[\p{scx=Arabic}\p{scx=Hebrew}]) (?=[\p{scx=Arabic}\p{scx=Hebrew}])/gu;
const NO_BREAK_SPACE = "\u00A0";

const fontsByPath = {};

function hasGlyph(fontPath, character) {
  fontsByPath[fontPath] ??= openSync(fontPath);
  return character === "\n" || fontsByPath[fontPath].hasGlyphForCodePoint(character.codePointAt(0));
}

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase()}]`;
}

/**
 * Returns the `{ font, text }` that prints every character of `text`. font is preferredFont unless
 * only FALLBACK_FONT has one of the glyphs. A character with no glyph becomes its code point.
 */
export function resolvePrintableText(text, preferredFont) {
  // PDFKit places words left to right, but lays out words joined by no-break spaces as one run.
  const characters = [...text.replace(RIGHT_TO_LEFT_SPACE_PATTERN, NO_BREAK_SPACE)];
  const needsFallback = characters.some(
    (character) => !hasGlyph(preferredFont, character) && hasGlyph(FALLBACK_FONT, character),
  );
  const font = needsFallback ? FALLBACK_FONT : preferredFont;
  return {
    font,
    text: characters
      .map((character) => (hasGlyph(font, character) ? character : formatCodePoint(character)))
      .join(""),
  };
}
