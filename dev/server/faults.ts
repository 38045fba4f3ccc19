export type Fault = (
  | { type: "slow"; delayMs: number }
  | { type: "status"; statusCode: number }
  /** Sends the headers and half of the body, then keeps the connection open. */
  | { type: "stall" }
  /** Sends the headers and half of the body, then closes the connection. */
  | { type: "truncate" }
  /** Answers 200 with an HTML login page. */
  | { type: "captivePortal" }
) & {
  /** Limits the fault to matching paths. The path excludes the query string. */
  pathPattern?: RegExp;
  /** Limits the fault to this many matching requests. */
  requestCount?: number;
};

export type FaultSelector = {
  setFault: (fault: Fault | null) => void;
  /** Returns the fault for one request to `path` and counts it against `requestCount`. */
  consumeFault: (path: string) => Fault | null;
};

export function createFaultSelector(): FaultSelector {
  let activeFault: Fault | null = null;
  let remainingRequestCount = 0;

  return {
    setFault(fault) {
      activeFault = fault;
      remainingRequestCount = fault?.requestCount ?? Infinity;
    },
    consumeFault(path) {
      if (!activeFault || remainingRequestCount <= 0) return null;
      // Unlike RegExp.test, String.search keeps no state for a pattern with the `g` flag.
      if (activeFault.pathPattern && path.search(activeFault.pathPattern) === -1) return null;
      remainingRequestCount -= 1;
      return activeFault;
    },
  };
}
