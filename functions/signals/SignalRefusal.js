/** A refused `postSignal` request, with the HTTP status and headers of its response. */
export class SignalRefusal extends Error {
  constructor(status, message, { field = null, headers = {} } = {}) {
    super(message);
    this.status = status;
    this.field = field;
    this.headers = headers;
  }
}

export function createKeyRefusal(message) {
  return new SignalRefusal(401, message, { headers: { 'WWW-Authenticate': 'Bearer' } });
}
