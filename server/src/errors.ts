import type { FieldError } from '@park-guide/core';

/** A request that the server turns down. The message is shown to the user. */
export class Refusal extends Error {
  readonly status: number;
  errors?: FieldError[];
  retryAfterSec?: number;

  constructor(status: number, detail: string) {
    super(detail);
    this.status = status;
  }

  /** `message` finishes a sentence that starts with the field's name. */
  static about(status: number, field: string, message: string): Refusal {
    const refusal = new Refusal(status, `${field} ${message}`);
    refusal.errors = [{ field, message }];
    return refusal;
  }

  retryAfter(seconds: number): this {
    this.retryAfterSec = seconds;
    return this;
  }
}

/** The `code` of a system or database error. */
export const codeOf = (error: unknown) =>
  (error as { code?: string } | null | undefined)?.code;
