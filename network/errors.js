/** A failed call. `message` is fit to show; `status` is the HTTP status, or null with no answer. */
export class ServerError extends Error {
  constructor(message, status = null) {
    super(message);
    this.status = status;
  }
}

/** Also for a reply of the wrong shape: a Wi-Fi login page answers any address with a 200. */
export const unreachable = () =>
  new ServerError('The server could not be reached. Check your connection.');

// A download asks for text, so its refusal arrives unparsed.
function messageIn(body) {
  try {
    return (typeof body === 'string' ? JSON.parse(body) : body).message;
  } catch {
    return undefined;
  }
}

/** Turns an axios error into a ServerError. */
export function toServerError(error) {
  const { status, data } = error.response ?? {};
  if (status >= 500) return new ServerError('The server had a problem. Try again.', status);
  if (status >= 400) return new ServerError(messageIn(data) ?? 'The server refused.', status);
  if (['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'].includes(error.code)) {
    return new ServerError('The server took too long to answer. Try again.');
  }
  return unreachable();
}
