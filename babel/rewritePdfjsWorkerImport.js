/**
 * Replaces pdf.js's `import(this.workerSrc)` with a rejected promise, because Hermes' compiler
 * rejects a dynamic import of a computed specifier. The call is unreachable: `loadPdfjs` sets
 * `globalThis.pdfjsWorker`, which pdf.js checks first.
 */
module.exports = function rewritePdfjsWorkerImport({ template }) {
  const buildRejection = template.expression(
    'Promise.reject(new Error("Dynamic import is disabled in pdfjs-dist"))',
  );

  return {
    name: 'rewrite-pdfjs-worker-import',
    visitor: {
      CallExpression(path, state) {
        const isPdfjsFile = state.filename?.includes('pdfjs-dist') ?? false;
        if (isPdfjsFile && path.get('callee').isImport()) {
          path.replaceWith(buildRejection());
        }
      },
    },
  };
};
