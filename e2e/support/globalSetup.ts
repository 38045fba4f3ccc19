import { exportWebApp, publishContent } from "./builds";
import { PUBLISHED_DIRECTORY, SOURCE_DIRECTORY, WEB_EXPORT_DIRECTORY } from "./directories";

export default async function buildArtifacts() {
  console.log("Building the content and the web app");
  await publishContent(SOURCE_DIRECTORY, PUBLISHED_DIRECTORY);
  await exportWebApp(WEB_EXPORT_DIRECTORY);
}
