export { SOURCE_DIRECTORY } from "@/scripts/directories";

export const PUBLISHED_DIRECTORY = "artifacts/content";
export const WEB_EXPORT_DIRECTORY = "artifacts/web";
