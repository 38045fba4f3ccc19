export const CONTENT_SERVER_PORT = 4000;
export const METRO_PORT = 8081;
