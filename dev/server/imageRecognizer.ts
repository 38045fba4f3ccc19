import path from "node:path";

import sharp from "sharp";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";

import type { TextBox } from "@/src/domain/pageMatching";

type ImageRecognizer = {
  /** Returns one text box per word of the encoded `image`. */
  recognizeImage: (image: Buffer) => Promise<TextBox[]>;
  /** Ends the worker thread, which otherwise keeps the process alive. */
  terminateWorker: () => Promise<void>;
};

// The model, the size and the parameters are those of the Android recognizer.
const MODEL_DIRECTORY = path.join(
  __dirname,
  "../../modules/text-recognizer/android/src/main/assets/tessdata",
);
const LONG_SIDE_PX = 1440;
const TESSERACT_PARAMETERS = {
  tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
  tessedit_do_invert: "0",
  thresholding_method: "2",
  thresholding_kfactor: "0.2",
  user_defined_dpi: "150",
};

async function startWorker(): Promise<Worker> {
  const worker = await createWorker("deu", OEM.LSTM_ONLY, {
    // The defaults download the model from a CDN and copy it to the working directory.
    langPath: MODEL_DIRECTORY,
    gzip: false,
    cacheMethod: "none",
  });
  await worker.setParameters(TESSERACT_PARAMETERS);
  return worker;
}

/** Starts its single tesseract.js worker on first use. */
export function createImageRecognizer(): ImageRecognizer {
  let workerPromise: Promise<Worker> | undefined;

  async function recognizeImage(image: Buffer): Promise<TextBox[]> {
    const { data: scaledImage, info } = await sharp(image)
      .resize(LONG_SIDE_PX, LONG_SIDE_PX, { fit: "inside" })
      .png({ compressionLevel: 1 })
      .toBuffer({ resolveWithObject: true });

    workerPromise ??= startWorker();
    const worker = await workerPromise;
    const { data } = await worker.recognize(scaledImage, {}, { blocks: true });

    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words)
      .map(({ text, bbox }) => ({
        text,
        x: bbox.x0 / info.width,
        y: bbox.y0 / info.height,
        width: (bbox.x1 - bbox.x0) / info.width,
        height: (bbox.y1 - bbox.y0) / info.height,
      }));
  }

  async function terminateWorker(): Promise<void> {
    const worker = await workerPromise;
    workerPromise = undefined;
    await worker?.terminate();
  }

  return { recognizeImage, terminateWorker };
}
