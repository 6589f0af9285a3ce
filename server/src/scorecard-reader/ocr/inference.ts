import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Raster } from '../imaging/raster';

const MIDDLE_LEVEL = 127.5;

export function loadModel(modelPath: string, threadCount: number): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // A spinning thread would occupy a core between inferences.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

/** Runs `model` on `image`, which both models take as planar BGR from -1 to 1. */
export async function runModel(model: InferenceSession, image: Raster): Promise<Float32Array<ArrayBuffer>> {
  const pixelCount = image.width * image.height;
  const channelCount = image.data.length / pixelCount;
  const input = new Float32Array(image.data.length);
  for (let channel = 0; channel < channelCount; channel++) {
    const planeOffset = (channelCount - 1 - channel) * pixelCount;
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      input[planeOffset + pixel] = (image.data[pixel * channelCount + channel] ?? 0) / MIDDLE_LEVEL - 1;
    }
  }
  const outputs = await model.run({ x: new Tensor('float32', input, [1, channelCount, image.height, image.width]) });
  return Object.values(outputs)[0]?.data as Float32Array<ArrayBuffer>;
}
