import type * as Native from './files.ts';

export const saveFile: typeof Native.saveFile = async ({ name, type, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};

export const printFile: typeof Native.printFile = null;
