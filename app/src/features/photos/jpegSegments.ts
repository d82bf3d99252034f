const startOfImageLength = 2;
const startOfScanMarker = 0xffda;

interface JpegSegment {
  marker: number;
  /** A view of the file's bytes. */
  payload: Uint8Array;
}

export function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Big-endian, and signed at a `length` of 4. Bytes past the end are left out. */
export function readInteger(bytes: Uint8Array, offset: number, length: 2 | 4): number {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => (value << 8) | byte, 0);
}

/** The segments before the pixel data. A file that is not a JPEG has none. */
export function listSegments(bytes: Uint8Array): JpegSegment[] {
  const segments: JpegSegment[] = [];
  let offset = startOfImageLength;
  while (bytes[offset] === 0xff && readInteger(bytes, offset, 2) !== startOfScanMarker) {
    const endOffset = offset + 2 + readInteger(bytes, offset + 2, 2);
    segments.push({
      marker: readInteger(bytes, offset, 2),
      payload: bytes.subarray(offset + 4, endOffset),
    });
    offset = endOffset;
  }
  return segments;
}

/** A copy of `jpeg` that has `segment` first. */
export function prependSegment(jpeg: Uint8Array, { marker, payload }: JpegSegment): Uint8Array {
  const payloadOffset = startOfImageLength + 4;
  const result = new Uint8Array(jpeg.length + 4 + payload.length);
  const view = new DataView(result.buffer);
  result.set(jpeg.subarray(0, startOfImageLength));
  view.setUint16(startOfImageLength, marker);
  view.setUint16(startOfImageLength + 2, payload.length + 2);
  result.set(payload, payloadOffset);
  result.set(jpeg.subarray(startOfImageLength), payloadOffset + payload.length);
  return result;
}
