export { type Formats } from './formats.ts';
export { describeNews } from './news.ts';
export { type Words, wordsFor } from './words.ts';
export * from './record.ts';
