export interface PickedPhoto {
  /** For showing it while it uploads. */
  uri: string;
  /** An upright JPEG within the upload limit. */
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PhotoService {
  /** Gives none if the person backs out; rejects if a file is no image. */
  pick(most: number): Promise<PickedPhoto[]>;
}
