import { existsSync } from "node:fs";
import path from "node:path";

import type { FastifyPluginAsync } from "fastify";
import memoize from "lodash/memoize";
import { z } from "zod";

import { extractPageTexts } from "@/scripts/content/extractPageTexts";
import { getBookPath } from "@/scripts/sources/mediaPaths";
import { idSchema } from "@/src/data/contentSchemas";
import type { TextBox } from "@/src/domain/pageMatching";

import { renderPageImage } from "./renderPageImage";

type BookPage = { pdfPath: string; pageNumber: number; text: string };

const IMAGE_HEIGHT_PX = 900;

const paramsSchema = z.object({ volumeId: idSchema, number: z.coerce.number().int().positive() });

/** Serves the fake camera with the pages of each volume's book.pdf under `sourceDirectory`. */
export function createPageRoutes(sourceDirectory: string): FastifyPluginAsync {
  const getPageTexts = memoize(extractPageTexts);
  const getPageImage = memoize(
    (page: BookPage) => renderPageImage({ ...page, heightPx: IMAGE_HEIGHT_PX }),
    ({ pdfPath, pageNumber }) => `${pdfPath}#${pageNumber}`,
  );

  async function findPage(params: unknown): Promise<BookPage | null> {
    const result = paramsSchema.safeParse(params);
    if (!result.success) return null;

    const { volumeId, number: pageNumber } = result.data;
    const pdfPath = getBookPath(path.join(sourceDirectory, volumeId));
    if (!existsSync(pdfPath)) return null;

    const pageTexts = await getPageTexts(pdfPath);
    if (pageNumber > pageTexts.length) return null;
    return { pdfPath, pageNumber, text: pageTexts[pageNumber - 1] };
  }

  return async (server) => {
    server.get("/dev/pages/:volumeId/:number/image.jpg", async (request, reply) => {
      const page = await findPage(request.params);
      if (!page) return reply.callNotFound();
      const image = await getPageImage(page);
      return reply.type("image/jpeg").send(image);
    });

    server.get("/dev/pages/:volumeId/:number/text-boxes", async (request, reply) => {
      const page = await findPage(request.params);
      if (!page) return reply.callNotFound();
      return [{ text: page.text, x: 0, y: 0, width: 1, height: 1 }] satisfies TextBox[];
    });
  };
}
