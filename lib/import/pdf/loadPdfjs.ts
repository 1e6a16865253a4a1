import { installPdfjsPolyfills } from './pdfjsPolyfills';

type Pdfjs = typeof import('pdfjs-dist');

let pdfjsPromise: Promise<Pdfjs> | null = null;

async function importPdfjs(): Promise<Pdfjs> {
  // Hermes has no Worker. With this global set, pdf.js runs its worker on the calling thread.
  const pdfjsWorker = await import('pdfjs-dist/build/pdf.worker.mjs');
  Object.assign(globalThis, { pdfjsWorker });
  return import('pdfjs-dist');
}

/** Evaluates pdf.js on first use, which keeps it out of the app's start-up time. */
export function loadPdfjs(): Promise<Pdfjs> {
  if (pdfjsPromise === null) {
    installPdfjsPolyfills();
    pdfjsPromise = importPdfjs();
  }
  return pdfjsPromise;
}
