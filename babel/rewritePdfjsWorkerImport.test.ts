import { transformSync } from '@babel/core';

import rewritePdfjsWorkerImport from './rewritePdfjsWorkerImport';

function transformImport(filename) {
  const options = { filename, configFile: false, plugins: [rewritePdfjsWorkerImport] };
  return transformSync('import(this.workerSrc);', options).code;
}

describe('rewritePdfjsWorkerImport', () => {
  it('replaces a dynamic import of pdf.js with a rejected promise', () => {
    expect(transformImport('node_modules/pdfjs-dist/build/pdf.mjs')).toMatch(/^Promise\.reject\(/);
  });

  it('keeps a dynamic import of any other file', () => {
    expect(transformImport('lib/import/pdf/loadPdfjs.js')).toBe('import(this.workerSrc);');
  });
});
