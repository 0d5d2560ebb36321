import { countUtf8Bytes } from '../../utils/utf8';

/** File systems allow 255 bytes; the rest is for the extension and a suffix such as ` (1)`. */
const MAXIMUM_STEM_BYTES = 200;
const FALLBACK_STEM = 'Arife';

/** An allowlist, because paths, URIs and the recipient's system each reserve other characters. */
const UNSAFE_RUN_PATTERN = /[^\p{L}\p{M}\p{N}_.,()–-]+/gu;
const EDGE_PUNCTUATION_PATTERN = /^[ .-]+|[ .-]+$/g;

/** `fileName` ends in an extension that the app chose; the text before it can be anything. */
export function toSafeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const characters = Array.from(
    fileName.slice(0, extensionIndex).normalize('NFC').replace(UNSAFE_RUN_PATTERN, ' '),
  );
  while (countUtf8Bytes(characters.join('')) > MAXIMUM_STEM_BYTES) characters.pop();
  const stem = characters.join('').replace(EDGE_PUNCTUATION_PATTERN, '');
  return `${stem || FALLBACK_STEM}${fileName.slice(extensionIndex)}`;
}
