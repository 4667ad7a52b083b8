/**
 * A request turned down for a reason that its sender can read and act on. `code` is one of
 * Firebase's callable error codes.
 */
export class Refusal extends Error {
  constructor(message, code = 'invalid-argument') {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}
