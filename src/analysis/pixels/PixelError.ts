/** A decoder or a model failed. Deep Detection reports it, and the metadata result stands. */
export class PixelError extends Error {
  override readonly name = "PixelError";
}
