/** `PK\x01\x02`, which starts each entry's header in the central directory, in little-endian order. */
const ENTRY_HEADER_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const CHECKSUM_OFFSET = 16;

/** Returns the CRC-32 values of the last `entryCount` entries of `archive`. fflate ignores them. */
export function readZipChecksums(archive: Uint8Array, entryCount: number): number[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const checksums: number[] = [];
  let offset = archive.length - ENTRY_HEADER_LENGTH;
  while (offset >= 0 && checksums.length < entryCount) {
    if (view.getUint32(offset, true) === ENTRY_HEADER_SIGNATURE) {
      checksums.push(view.getUint32(offset + CHECKSUM_OFFSET, true));
    }
    offset -= 1;
  }
  return checksums;
}
