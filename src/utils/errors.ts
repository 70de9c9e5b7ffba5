/** Something that the app will not do, with the reason as a sentence for the user. */
export class Refusal extends Error {}

export class UnreadableFile extends Refusal {
  /** The cause completes "Could not read file: …". */
  constructor(cause: string) {
    super(`Could not read file: ${cause}`);
  }
}

export class Cancelled extends Error {
  constructor() {
    super('Cancelled');
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
