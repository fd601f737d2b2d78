export { unescapeTextCell } from './text-cells.ts';
export * from './write-csv.ts';
