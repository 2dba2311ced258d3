import type { FileContent } from '@turnlark/rules/routes/define';

export interface NamedFile extends FileContent {
  name: string;
}

export interface PickOptions {
  /** Media types. A browser also takes extensions, such as ".csv". */
  types: string[];
  maxBytes: number;
}

export interface Files {
  /** Null if the person chose none. Rejects with an `ApiError` when the file is too large. */
  pick(options: PickOptions): Promise<NamedFile | null>;
  /** Absent on a phone, whose share sheet saves files too. */
  download?(file: NamedFile): void;
  canShare(file: NamedFile): boolean;
  /** Opens the share sheet. Closing it without sharing is no failure. */
  share(file: NamedFile): Promise<void>;
}
