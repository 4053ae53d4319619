/** Checks a file before it is sent. As on the server, the content decides the type. */

const BYTES_PER_MEGABYTE = 1024 * 1024;
const HEADER_BYTES = 1024;

/** Patterns of a file's header, read as one character per byte. */
const ACCEPTED_SIGNATURES = [
  /^\xff\xd8\xff/, // JPEG
  /^\x89PNG/,
  /^.{4}ftyp.{0,40}(hei[cxms]|hev[cx]|mif1|msf1)/s, // HEIC
  /%PDF-/,
];

/** @param {File} file */
async function readHeader(file) {
  const bytes = new Uint8Array(await file.slice(0, HEADER_BYTES).arrayBuffer());
  return String.fromCharCode(...bytes);
}

/**
 * @param {File} file
 * @param {number} maxFileBytes
 * @returns {Promise<string | undefined>} Why the file is refused, in Spanish.
 */
export async function validateFile(file, maxFileBytes) {
  if (file.size === 0) {
    return 'El archivo está vacío. Elige otro.';
  }
  if (file.size > maxFileBytes) {
    const maxMegabytes = maxFileBytes / BYTES_PER_MEGABYTE;
    return `El archivo pesa más de ${maxMegabytes} MB. Elige uno más ligero o tómale una foto.`;
  }
  try {
    const header = await readHeader(file);
    return ACCEPTED_SIGNATURES.some((signature) => signature.test(header))
      ? undefined
      : 'Solo recibimos archivos JPG, PNG, HEIC o PDF.';
  } catch {
    // Android lists files of cloud drives that the browser then cannot read.
    return 'No pudimos leer el archivo. Guárdalo en tu teléfono y elígelo de nuevo.';
  }
}
