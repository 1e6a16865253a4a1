/** The content of each file, by URI. */
export const fileContents = new Map<string, string>();

/** The subset of expo-file-system that the device services use, in memory. */
export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.listFileUris().forEach((uri) => fileContents.delete(uri));
  }

  private listFileUris() {
    return [...fileContents.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  create() {}
}

export class File extends Entry {
  async bytes() {
    return new TextEncoder().encode(fileContents.get(this.uri));
  }

  write(content: string) {
    fileContents.set(this.uri, content);
  }

  async move(destination: File) {
    destination.write(fileContents.get(this.uri) ?? '');
    this.delete();
  }
}
