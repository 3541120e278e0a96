// Plain JavaScript, because a thread loads this file as it is. It answers with
// the photo's RGBA pixels, or with null if they cannot be had.
import decode from 'heic-decode';
import { parentPort, workerData } from 'node:worker_threads';

async function unpack({ upload, maxPixels }) {
  const [image] = await decode.all({ buffer: upload });
  return image.width * image.height <= maxPixels ? image.decode() : null;
}

const unpacked = await unpack(workerData).catch(() => null);
parentPort.postMessage(unpacked, unpacked ? [unpacked.data.buffer] : []);
