/** A run of horizontal text. Coordinates are points from the page's top-left corner. */
export interface TextItem {
  text: string;
  left: number;
  right: number;
  baseline: number;
}

export interface TextPage {
  /** 1-based. */
  pageNumber: number;
  items: TextItem[];
}

export interface PdfProgress {
  /** The number of pages extracted so far. */
  page: number;
  pageCount: number;
}

export interface PdfReadOptions {
  password?: string;
  signal?: AbortSignal;
  onProgress?: (progress: PdfProgress) => void;
}
