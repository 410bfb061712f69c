/** Resolves in a later task, so that pending input and rendering can run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}
