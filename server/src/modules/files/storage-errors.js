export class ObjectNotFoundError extends Error {
  constructor(key, options) {
    super(`storage has no object with key ${key}`, options);
    this.name = 'ObjectNotFoundError';
  }
}
