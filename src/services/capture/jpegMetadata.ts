const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const APP1 = 0xe1;
const APP15 = 0xef;
// APP2 holds the ICC profile and APP14 the Adobe colour transform. Decoders need both.
const COLOR_MARKERS = [0xe2, 0xee];

function isMetadataMarker(marker: number): boolean {
  const isApplicationMarker = marker >= APP1 && marker <= APP15;
  return marker === COMMENT || (isApplicationMarker && !COLOR_MARKERS.includes(marker));
}

/**
 * Copies `jpeg` without its EXIF, XMP, IPTC and comment segments, and so without its location and
 * orientation tags. The pixels are not re-encoded. Throws a `RangeError` if the header is malformed.
 */
export function removeJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const output = new Uint8Array(jpeg.length);
  let outputLength = 0;
  const copyRange = (start: number, end: number): void => {
    output.set(jpeg.subarray(start, end), outputLength);
    outputLength += end - start;
  };

  let offset = 2;
  copyRange(0, offset);
  while (view.getUint8(offset + 1) !== START_OF_SCAN) {
    if (view.getUint8(offset) !== MARKER_PREFIX) {
      throw new RangeError(`Expected a JPEG marker at offset ${offset}.`);
    }
    const segmentEnd = offset + 2 + view.getUint16(offset + 2);
    if (!isMetadataMarker(view.getUint8(offset + 1))) {
      copyRange(offset, segmentEnd);
    }
    offset = segmentEnd;
  }
  copyRange(offset, jpeg.length);
  return output.slice(0, outputLength);
}
