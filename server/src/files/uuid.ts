const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** PostgreSQL raises an error when a `uuid` column is compared with any other text. */
export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}
