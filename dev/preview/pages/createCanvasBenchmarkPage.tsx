import type { ReactNode } from 'react';

export async function createCanvasBenchmarkPage(): Promise<ReactNode> {
  return null;
}
