// SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57 operator intervention.
const UNAVAILABLE_ERROR_CODE = /^(08|53|57)\w{3}$|^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT)$/;
// pg reports a lost or exhausted connection without a code.
const UNAVAILABLE_ERROR_MESSAGE = /Connection terminated|not queryable|trying to connect/;

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  return (
    UNAVAILABLE_ERROR_CODE.test(error.code ?? '') || UNAVAILABLE_ERROR_MESSAGE.test(error.message)
  );
}
