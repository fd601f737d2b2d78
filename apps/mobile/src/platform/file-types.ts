export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Nothing is read until this is called. */
  readText: () => Promise<string>;
}
