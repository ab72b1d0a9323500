const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Checks the signature and the IEND chunk, which catches other formats and truncation. */
export function isCompletePng(bytes) {
  const endOffset = bytes.length - END_CHUNK.length;
  return (
    SIGNATURE.every((byte, index) => bytes[index] === byte) &&
    END_CHUNK.every((byte, index) => bytes[endOffset + index] === byte)
  );
}
