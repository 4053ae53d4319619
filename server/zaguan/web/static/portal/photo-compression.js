/** Shrinks a photo just taken, whose full resolution costs minutes on a slow connection. */

/** About 230 dots per inch on a letter page, more than the viewer and the package use. */
const MAX_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;

/**
 * @param {string} url
 * @returns {Promise<Blob | null>} `null` if the image needs no scaling or cannot be encoded.
 */
async function encodeScaledImage(url) {
  // An image element applies the EXIF orientation, which the new JPEG does not carry.
  const image = new Image();
  image.src = url;
  await image.decode();
  const scale = MAX_EDGE_PIXELS / Math.max(image.naturalWidth, image.naturalHeight);
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (scale >= 1 || !context) return null;
  canvas.width = Math.round(image.naturalWidth * scale);
  canvas.height = Math.round(image.naturalHeight * scale);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  // A browser that is short of memory leaves the canvas transparent without throwing.
  const [, , , alpha] = context.getImageData(0, 0, 1, 1).data;
  if (alpha === 0) return null;
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}

/**
 * @param {File} file
 * @returns {Promise<File>} A smaller JPEG, or `file` if the browser cannot produce one.
 */
export async function compressPhoto(file) {
  const url = URL.createObjectURL(file);
  const blob = await encodeScaledImage(url).catch(() => null);
  URL.revokeObjectURL(url);
  return blob && blob.size < file.size ? new File([blob], file.name) : file;
}
