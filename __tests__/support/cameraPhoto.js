import sharp from 'sharp';

const LOCATION_TAG = 'Client street 12';

/** A phone's JPEG: 4000 × 3000 pixels, stored on its side, with a GPS position. */
export const cameraPhoto = () =>
  sharp({ create: { width: 4000, height: 3000, channels: 3, background: '#c94740' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: LOCATION_TAG }
    })
    .jpeg()
    .toBuffer();

/** `{ format, width, height, hasMetadata }` of an image's bytes. */
export async function describePhoto(bytes) {
  const { format, width, height, exif, xmp } = await sharp(Buffer.from(bytes)).metadata();
  const hasMetadata = Boolean(exif || xmp) || Buffer.from(bytes).includes(LOCATION_TAG);
  return { format, width, height, hasMetadata };
}

/** What describePhoto gives for cameraPhoto once the app has redrawn it. */
export const REDRAWN = { format: 'jpeg', width: 1536, height: 2048, hasMetadata: false };
