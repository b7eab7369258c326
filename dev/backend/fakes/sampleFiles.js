// Small generated files for seeds, fakes and tests. Uses no Node API, so phone fakes can import it.

function encodeLatin1(text) {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Returns a one-page PDF that shows lines of Latin-1 text. */
export function createSamplePdf(lines = ["Sample document"]) {
  const textCommands = lines.map((line) => `(${line.replace(/[\\()]/g, "\\$&")}) '`).join("\n");
  const content = `BT /F1 14 Tf 22 TL 60 790 Td\n${textCommands}\nET`;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
  ];
  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return encodeLatin1(body + crossReferences + trailer);
}

function encodeUint32(value) {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeBox(type, ...parts) {
  const content = parts.flatMap((part) => [...part]);
  return [...encodeUint32(content.length + 8), ...encodeLatin1(type), ...content];
}

/** Returns an m4a container that declares durationSec. It holds no playable audio. */
export function createSampleVoiceClip(durationSec = 3, { handlerType = "soun" } = {}) {
  const timescale = 1000;
  const duration = Math.round(durationSec * timescale);
  const header = encodeBox(
    "mvhd",
    new Uint8Array(12),
    encodeUint32(timescale),
    encodeUint32(duration),
    new Uint8Array(80),
  );
  const handler = encodeBox(
    "hdlr",
    new Uint8Array(8),
    encodeLatin1(handlerType),
    new Uint8Array(13),
  );
  return Uint8Array.from([
    ...encodeBox("ftyp", encodeLatin1("M4A \0\0\0\0M4A isom")),
    ...encodeBox("moov", header, encodeBox("trak", encodeBox("mdia", handler))),
    ...encodeBox("mdat"),
  ]);
}
