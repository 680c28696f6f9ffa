export type FailureKind =
  /** No answer, or one that isn't from our server, such as a Wi-Fi login page. */
  'offline' | 'unauthorized' | 'notFound' | 'conflict' | 'rateLimited' | 'refused' | 'server';

/** The only error that the API rejects with. `code` is the server's, where it sent one. */
export class ApiFailure extends Error {
  readonly kind: FailureKind;
  readonly code: string | undefined;

  constructor(kind: FailureKind, code?: string, message: string = kind) {
    super(message);
    this.name = 'ApiFailure';
    this.kind = kind;
    this.code = code;
  }
}

export function failureKind(error: unknown): FailureKind | undefined {
  return error instanceof ApiFailure ? error.kind : undefined;
}
