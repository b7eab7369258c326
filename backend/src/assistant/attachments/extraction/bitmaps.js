// A bitmap is `{ data, width, height }`, with one grey byte a pixel.
import sharp from "sharp";

// The background is the median of a window a little taller than a line of text.
const BACKGROUND_SCALE = 1 / 8;
const BACKGROUND_WINDOW_SIZE = 9;
// Stops the noise in dark areas from being amplified.
const MIN_BRIGHTNESS = 96;
const WHITE = 255;
const MAX_INK_VALUE = 215;
// Longer than any stroke of a letter, in pixels.
const MIN_RULE_LENGTH = 100;

export async function convertToBitmap(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function openBitmap({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export function encodePng(bitmap, rotationAngle) {
  return openBitmap(bitmap)
    .rotate(rotationAngle)
    .toColourspace("b-w")
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/**
 * Returns dark text on white, whatever the lighting. Tesseract applies one threshold to the whole
 * image, and silently drops the text in a shadow.
 */
export async function removeBackground(bitmap) {
  const { width, height } = bitmap;
  const thumbnail = await convertToBitmap(
    openBitmap(bitmap).resize(Math.ceil(width * BACKGROUND_SCALE)),
  );
  const median = await convertToBitmap(openBitmap(thumbnail).median(BACKGROUND_WINDOW_SIZE));
  const background = await convertToBitmap(
    openBitmap(median).resize(width, height, { fit: "fill" }),
  );
  const data = bitmap.data.map((value, index) => {
    const backgroundValue = background.data[index];
    const contrast =
      Math.abs(value - backgroundValue) / Math.max(value, backgroundValue, MIN_BRIGHTNESS);
    return WHITE * (1 - contrast);
  });
  return { data, width, height };
}

/** Erases the borders of tables, which Tesseract reads as letters. */
export function removeRuledLines({ data: sourceData, width, height }) {
  const data = Buffer.from(sourceData);

  function eraseLongRuns(offset, stride, pixelCount) {
    let runStart = 0;
    for (let index = 0; index <= pixelCount; index += 1) {
      if (index < pixelCount && sourceData[offset + index * stride] <= MAX_INK_VALUE) continue;
      if (index - runStart >= MIN_RULE_LENGTH) {
        for (let runIndex = runStart; runIndex < index; runIndex += 1)
          data[offset + runIndex * stride] = WHITE;
      }
      runStart = index + 1;
    }
  }
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1)
    eraseLongRuns(rowIndex * width, 1, width);
  for (let columnIndex = 0; columnIndex < width; columnIndex += 1)
    eraseLongRuns(columnIndex, width, height);
  return { data, width, height };
}
