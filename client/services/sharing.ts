export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The system's share sheet. Backing out of it is not an error. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}
