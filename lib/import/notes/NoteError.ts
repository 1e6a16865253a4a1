/** A note that cannot be imported. `parseNotes` adds the layout and the default page. */
export class NoteError extends Error {
  constructor(
    readonly code: 'unreadableNote' | 'totalsMismatch',
    reason: string,
    readonly page?: number,
  ) {
    super(reason);
    this.name = 'NoteError';
  }
}
