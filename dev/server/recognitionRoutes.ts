import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { createImageRecognizer } from "./imageRecognizer";

const MAX_REQUEST_BYTES = 20_000_000;
const DATA_URL_PREFIX = /^data:image\/(jpeg|png);base64,/;

const requestSchema = z.object({
  image: z
    .string()
    .regex(DATA_URL_PREFIX, "expected a base64 data URL of a JPEG or PNG")
    .transform((dataUrl) => Buffer.from(dataUrl.replace(DATA_URL_PREFIX, ""), "base64")),
});

/** Recognizes text for the browser, which has no on-device recognizer. */
export async function registerRecognitionRoutes(server: FastifyInstance): Promise<void> {
  const { recognizeImage, terminateWorker } = createImageRecognizer();
  server.addHook("onClose", terminateWorker);

  server.post("/dev/recognize", { bodyLimit: MAX_REQUEST_BYTES }, async (request, reply) => {
    const result = requestSchema.safeParse(request.body);
    if (!result.success) return reply.code(400).send({ message: z.prettifyError(result.error) });
    return recognizeImage(result.data.image);
  });
}
