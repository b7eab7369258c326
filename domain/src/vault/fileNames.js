export const MAX_FILE_NAME_LENGTH = 255;

// File systems allow 255 bytes. The remainder is reserved for extensions.
const MAX_BASE_NAME_BYTES = 240;
const DEFAULT_BASE_NAME = "Document";
const EXTENSION_PATTERN = /\.[a-z0-9]{1,5}$/i;
const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;
// Control characters, and the direction overrides that can disguise an extension.
const INVISIBLE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

const EXTENSIONS_BY_MIME_TYPE = {
  "application/pdf": [".pdf"],
  "audio/mp4": [".m4a"],
  "image/heic": [".heic", ".heif"],
  "image/jpeg": [".jpg", ".jpeg"],
  "image/png": [".png"],
};

function truncateToBytes(text, maxBytes) {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxBytes);
  while (encoder.encode(characters.join("")).length > maxBytes) characters.pop();
  return characters.join("");
}

function splitExtension(name) {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? "";
  return { baseName: name.slice(0, name.length - extension.length), extension };
}

/** Returns name as a single path segment that is valid on every file system. */
export function sanitizeFileName(name) {
  const { baseName, extension } = splitExtension(
    name
      .normalize("NFC")
      .replace(INVISIBLE_CHARACTERS, "")
      .replace(RESERVED_CHARACTERS, "-")
      .trim(),
  );
  const visibleBaseName = baseName.replace(/^[.\s]+/, "") || DEFAULT_BASE_NAME;
  return truncateToBytes(visibleBaseName, MAX_BASE_NAME_BYTES) + extension;
}

/** Returns name with an extension of mimeType, which replaces that of another attachment type. */
export function addFileExtension(name, mimeType) {
  const { baseName, extension } = splitExtension(name);
  const hasExtensionIn = (extensions) => extensions.includes(extension.toLowerCase());
  const validExtensions = EXTENSIONS_BY_MIME_TYPE[mimeType];
  if (hasExtensionIn(validExtensions)) return name;
  const isMislabelled = Object.values(EXTENSIONS_BY_MIME_TYPE).some(hasExtensionIn);
  return (isMislabelled ? baseName : name) + validExtensions[0];
}
