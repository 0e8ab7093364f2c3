/** A reason not to start that the operator can fix, so it is printed without a stack trace. */
export class StartFailure extends Error {
  override name = 'StartFailure';
}
