// Fetches a query again when something that its answer depends on has changed.

import { useEffect, useRef } from 'react';

export function useRefetchOnChange(
  refetch: () => unknown,
  cause: unknown
): void {
  const seen = useRef(cause);

  useEffect(() => {
    if (seen.current !== cause) refetch();
    seen.current = cause;
  }, [cause, refetch]);
}
