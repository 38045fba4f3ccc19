export const SOURCE_DIRECTORY = "content";
export const PUBLISHED_DIRECTORY = "artifacts/content";
export const WEB_EXPORT_DIRECTORY = "artifacts/web";
