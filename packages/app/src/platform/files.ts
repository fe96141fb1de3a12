import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface Download {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

async function cached({ name, bytes }: Download): Promise<string> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  return file.uri;
}

export async function saveFile(download: Download): Promise<void> {
  await shareAsync(await cached(download), { mimeType: download.type });
}

/** Null in a browser, whose own PDF viewer prints. */
export const printFile: ((download: Download) => Promise<void>) | null = async (download) => {
  const uri = await cached(download);
  // iOS rejects when the user closes the print dialog, which is no failure.
  await printAsync({ uri }).catch(() => undefined);
};
