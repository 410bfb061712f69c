export type AccountParams = { About: undefined };
