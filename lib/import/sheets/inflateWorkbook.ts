import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';

import { assertRowLimit, MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT } from './grid';
import { readZipChecksums } from './zipChecksums';

/** B3's rows take about 400 bytes of XML, so a larger entry is past the row limit. */
const MAX_BYTES_PER_ROW = 1_000;
const ROW_END_TAG = new TextEncoder().encode('</row>');
const SEARCH_OFFSET = '</ro'.length;
const SEARCH_BYTE = 'w'.charCodeAt(0);

/** Searches for the tag's rarest byte, which avoids decoding the XML. */
function countRows(xml: Uint8Array): number {
  let rowCount = 0;
  let index = xml.indexOf(SEARCH_BYTE);
  while (index !== -1) {
    const tagIndex = index - SEARCH_OFFSET;
    if (ROW_END_TAG.every((byte, offset) => xml[tagIndex + offset] === byte)) {
      rowCount += 1;
    }
    index = xml.indexOf(SEARCH_BYTE, index + 1);
  }
  return rowCount;
}

/**
 * Returns the ZIP archive with its entries stored uncompressed. xlsx's own inflater does not
 * terminate on a damaged stream, and it applies no limit before it parses every cell.
 */
export function inflateWorkbook(bytes: Uint8Array): Uint8Array {
  let inflatedSize = 0;
  let entryCount = 0;
  const checkEntrySize = (entry: UnzipFileInfo): boolean => {
    entryCount += 1;
    inflatedSize += entry.originalSize;
    assertRowLimit(inflatedSize / MAX_BYTES_PER_ROW);
    return true;
  };
  const entries = unzipSync(bytes, { filter: checkEntrySize });

  for (const entry of Object.values(entries)) {
    if (entry.length > MAX_ROW_COUNT * ROW_END_TAG.length) {
      assertRowLimit(countRows(entry) - MAX_HEADER_ROW_COUNT);
    }
  }
  const archive = zipSync(entries, { level: 0 });
  const declaredChecksums = new Set(readZipChecksums(bytes, entryCount));
  const actualChecksums = readZipChecksums(archive, Object.keys(entries).length);
  if (actualChecksums.some((checksum) => !declaredChecksums.has(checksum))) {
    throw new Error('a ZIP entry does not match its CRC-32');
  }
  return archive;
}
