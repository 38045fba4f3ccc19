import { once } from "node:events";
import { createServer } from "node:net";

import { assertPortAvailable } from "@/dev/server/assertPortAvailable";

let server, port;

beforeEach(async () => {
  server = createServer().listen(0);
  await once(server, "listening");
  port = server.address().port;
});

afterEach(() => {
  server.close();
});

test("names a port that is in use", async () => {
  await expect(assertPortAvailable(port)).rejects.toThrow(`Port ${port} is in use`);
});

test("releases an available port after the check", async () => {
  await once(server.close(), "close");

  await assertPortAvailable(port);

  await expect(assertPortAvailable(port)).resolves.toBeUndefined();
});
