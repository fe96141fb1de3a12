import { Tinypool } from 'tinypool';

export const contentTypes = { csv: 'text/csv; charset=utf-8', pdf: 'application/pdf' };

export type FileBytes = Uint8Array<ArrayBuffer>;

let pool: Tinypool | undefined;

/** Runs the export of `module` that is named after the format, on a thread where it delays no punch. */
export function renderFile(
  module: URL,
  format: keyof typeof contentTypes,
  content: object,
): Promise<FileBytes> {
  pool ??= new Tinypool({ minThreads: 0, maxThreads: 2, idleTimeout: 10 * 60_000 });
  return pool.run(content, { filename: module.href, name: format }) as Promise<FileBytes>;
}

export async function stopRendering(): Promise<void> {
  const stopping = pool;
  pool = undefined;
  await stopping?.destroy();
}
