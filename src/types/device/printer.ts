/** The HTML lays out its own pages and margins: it is printed edge to edge. */
export interface PrintJob {
  html: string;
  widthPt: number;
  heightPt: number;
}

export interface PdfPrinter {
  /** Resolves once a whole PDF is at `path`, whose folder exists. One job at a time. */
  print(job: PrintJob, path: string): Promise<void>;
}
