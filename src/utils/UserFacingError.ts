/** A refusal whose `message` is written for the hiker. It is shown as it is and never reported. */
export class UserFacingError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'UserFacingError';
  }
}
