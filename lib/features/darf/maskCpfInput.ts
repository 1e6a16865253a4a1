/** Inserts the punctuation of `000.000.000-00`. Extra digits stay, so that validation refuses them. */
export function maskCpfInput(text: string): string {
  return text
    .replace(/\D/g, '')
    .replace(/^(\d{3})(\d)/, '$1.$2')
    .replace(/^(\d{3}\.\d{3})(\d)/, '$1.$2')
    .replace(/^(\d{3}\.\d{3}\.\d{3})(\d)/, '$1-$2');
}
