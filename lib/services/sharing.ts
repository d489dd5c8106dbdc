export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  copyText(text: string): Promise<void>;
  readClipboard(): Promise<string>;
}
