export const SOURCE_DIRECTORY = "content";
export const OUTPUT_DIRECTORY = "dist/content";
