// Runs as a child process, because Jest cannot load pdfjs-dist, which is an ES module.
import { startFakeServer } from "@/dev/server/fakeServer";
import { createPageRoutes } from "@/dev/server/pageRoutes";
import { registerRecognitionRoutes } from "@/dev/server/recognitionRoutes";

const [directory] = process.argv.slice(2);
const plugins = [createPageRoutes(directory), registerRecognitionRoutes];

startFakeServer({ contentDirectory: directory, plugins }).then((server) => {
  process.once("disconnect", server.stop);
  process.send(server.url);
});
