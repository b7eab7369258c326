import { AppError } from "../errors/index.js";
import { createByteReader, readAscii } from "./formats/bytes.js";
import { getBoxContent, listBoxes } from "./formats/mediaBoxes.js";

export const MAX_VOICE_CLIP_SECONDS = 300;
export const VOICE_CLIP_MIME_TYPE = "audio/mp4";

// A recorder that is stopped at the limit still flushes its buffered audio.
const DURATION_TOLERANCE_SECONDS = 2;
const HANDLER_TYPE_OFFSET = 8;

function isAudioTrack(track) {
  const handler = getBoxContent(getBoxContent(track.content, "mdia"), "hdlr");
  return readAscii(handler, HANDLER_TYPE_OFFSET, 4) === "soun";
}

function readMovieSeconds(movie) {
  const reader = createByteReader(getBoxContent(movie, "mvhd"));
  const timeFieldSize = reader.readVersion() === 1 ? 8 : 4;
  reader.readBytes(2 * timeFieldSize); // Creation and modification times.
  const timescale = reader.readUint(4);
  return reader.readUint(timeFieldSize) / timescale;
}

function readAudioSeconds(bytes) {
  try {
    const movie = getBoxContent(bytes, "moov");
    const tracks = listBoxes(movie).filter((box) => box.type === "trak");
    return tracks.length > 0 && tracks.every(isAudioTrack) ? readMovieSeconds(movie) : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Validates an m4a file and returns its duration in whole seconds, from 1 to MAX_VOICE_CLIP_SECONDS. */
export function readVoiceClipSeconds(bytes) {
  const durationSec = readAudioSeconds(bytes);
  if (!durationSec) throw new AppError("voice_clip_invalid", "bytes are not an m4a recording");
  if (durationSec > MAX_VOICE_CLIP_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new AppError(
      "voice_clip_too_long",
      `durationSec ${durationSec} exceeds MAX_VOICE_CLIP_SECONDS ${MAX_VOICE_CLIP_SECONDS}`,
    );
  }
  return Math.min(Math.max(Math.round(durationSec), 1), MAX_VOICE_CLIP_SECONDS);
}
