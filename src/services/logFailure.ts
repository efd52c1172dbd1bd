/** Returns a rejection handler that logs the error, for a step that the app can continue without. */
export function logFailure(operation: string): (error: unknown) => null {
  return (error) => {
    console.warn(`${operation} failed`, error);
    return null;
  };
}
