export const DEV_SERVER_PORT = 3000;

// Metro's default, 8081, stays free for a debug build on a phone.
export const PREVIEW_PORT = 8080;
