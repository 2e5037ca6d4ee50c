/** Yields `defaultResult`, except once after `setResult`. A result that is an Error rejects. */
export function createNextResult() {
  let nextResult;

  return {
    setResult(result) {
      nextResult = result;
    },
    async takeResult(defaultResult) {
      const result = nextResult === undefined ? defaultResult : nextResult;
      nextResult = undefined;
      if (result instanceof Error) {
        throw result;
      }
      return result;
    },
  };
}
