import { renderPdf } from '@/test/notePdf/buildNotePdf';

import { extractTextPages } from './extractTextPages';

describe("with Expo's structuredClone", () => {
  let expoStructuredClone;

  beforeAll(() => {
    // Expo installs this package on a phone. It delegates to a native function if one exists.
    delete globalThis.structuredClone;
    expoStructuredClone = jest.requireActual('@ungap/structured-clone').default;
    globalThis.structuredClone = expoStructuredClone;
  });

  it('the unwrapped polyfill rejects the null options that pdf.js passes', () => {
    expect(() => expoStructuredClone({}, null)).toThrow(TypeError);
  });

  it('text extraction completes', async () => {
    const bytes = await renderPdf([[{ text: 'Folha', x: 40, y: 60 }]]);

    const [page] = await extractTextPages(bytes);

    expect(page.items[0].text).toBe('Folha');
  });

  it('a missing password is still recognised', async () => {
    const bytes = await renderPdf([[]], { password: '123' });

    await expect(extractTextPages(bytes)).rejects.toMatchObject({ code: 'passwordRequired' });
  });
});
