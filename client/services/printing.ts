/** Both take a whole HTML document and lay it out on A4. */
export interface PrintService {
  print(html: string): Promise<void>;
  /** `fileName` ends in `.pdf`. */
  sharePdf(html: string, fileName: string): Promise<void>;
}
