import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { type AnalyticsEvent, analyticsEventSchema } from "@/src/data/eventSchema";

export type EventRouteOptions = { recordEvent: (event: AnalyticsEvent) => void };

const MAX_EVENT_BYTES = 1000;

export async function registerEventRoutes(
  server: FastifyInstance,
  { recordEvent }: EventRouteOptions,
): Promise<void> {
  server.post("/events", { bodyLimit: MAX_EVENT_BYTES }, async (request, reply) => {
    const result = analyticsEventSchema.safeParse(request.body);
    if (!result.success) return reply.code(400).send({ message: z.prettifyError(result.error) });

    recordEvent(result.data);
    return reply.code(204).send();
  });
}
