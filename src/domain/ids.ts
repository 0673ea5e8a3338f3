const ID_PATTERN = /^[\w-]{1,64}$/;

/** Ids are used as object keys and in JSON paths, so inherited names such as `__proto__` are invalid. */
export function isValidId(id: unknown): id is string {
  return typeof id === 'string' && ID_PATTERN.test(id) && !(id in Object.prototype);
}
