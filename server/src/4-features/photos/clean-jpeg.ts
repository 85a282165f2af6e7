import { MAX_PHOTO_BYTES, PHOTO_EDGE_PX } from "@bus-console/domain/contract/photos";
import { Mutex } from "async-mutex";
import sharp from "sharp";

import { ApiError, invalid, tooManyRequests } from "../../platform/errors";

const MAX_MEGAPIXELS = 60;
/** A progressive JPEG or interlaced PNG is held whole, at up to 2 bytes a channel. Phone cameras make neither. */
const MAX_PROGRESSIVE_MEGAPIXELS = 25;
const MAX_WITH_FOUR_CHANNELS = 16;
/** Other pictures are held some hundred lines at a time. A phone's panorama is about 16,000 pixels wide. */
const MAX_EDGE_PX = 20_000;
const MAX_WAITING_BYTES = 12 * MAX_PHOTO_BYTES;

// Only the decoders that we promise ever see an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
	operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
// No picture is drawn twice.
sharp.cache(false);

const redraw = async (upload: Buffer): Promise<Buffer> => {
	const picture = sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true });
	const { width, height, channels, isProgressive } = await picture.metadata();
	if (Math.max(width, height) > MAX_EDGE_PX)
		throw invalid({ file: "Choose a picture of up to 20,000 pixels a side" });
	const megapixels = channels > 3 ? MAX_WITH_FOUR_CHANNELS : MAX_PROGRESSIVE_MEGAPIXELS;
	if (isProgressive && width * height > megapixels * 1e6) {
		throw invalid({
			file: `A progressive or interlaced picture like this can have up to ${megapixels} megapixels. Save it smaller, or as a plain JPEG`,
		});
	}
	return picture
		.resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: "inside", withoutEnlargement: true })
		.flatten({ background: "white" })
		.jpeg({ quality: 80 })
		.toBuffer();
};

const oneAtATime = new Mutex();
let waitingBytes = 0;

/** Drawing the picture afresh proves that it is one, and drops its EXIF data, location included. */
export const toCleanJpeg = async (upload: Buffer): Promise<Buffer> => {
	if (waitingBytes + upload.length > MAX_WAITING_BYTES)
		throw tooManyRequests("The server is busy with other pictures. Try again in a moment.");
	waitingBytes += upload.length;
	try {
		return await oneAtATime.runExclusive(() => redraw(upload));
	} catch (error) {
		if (error instanceof ApiError) throw error;
		throw invalid({ file: `Choose a JPEG, PNG or WebP picture of up to ${MAX_MEGAPIXELS} megapixels` });
	} finally {
		waitingBytes -= upload.length;
	}
};
