import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/**
 * Calls `sendRequest(signal)` once it has stayed the same for 300 ms, and aborts the superseded call.
 * `data` keeps its last value while the next request loads. A null sendRequest is 'idle'.
 * @returns {{status: 'idle' | 'loading' | 'ready' | 'failed', data: any, retryRequest: Function}}
 */
export function useDebouncedRequest(sendRequest) {
  const [outcome, setOutcome] = useState({});
  const isSettled = outcome.sendRequest === sendRequest;

  useEffect(() => {
    if (!sendRequest || isSettled) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await sendRequest(controller.signal).then(
        (data) => ({ status: 'ready', data }),
        () => ({ status: 'failed' }),
      );
      if (!controller.signal.aborted) setOutcome({ ...result, sendRequest });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [sendRequest, isSettled]);

  if (!sendRequest) return { status: 'idle' };
  return {
    status: isSettled ? outcome.status : 'loading',
    data: outcome.data,
    retryRequest: () => setOutcome({}),
  };
}
