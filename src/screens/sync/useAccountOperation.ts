import { useRef, useState } from 'react';
import type { AccountFailure, AccountResult } from '../../sync/accountOperations';

/** Runs one operation at a time, and keeps its failure. `null` from `operation` means cancelled. */
export function useAccountOperation() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<AccountFailure | null>(null);

  async function runOperation<Value>(
    operation: () => Promise<AccountResult<Value> | null>,
    onSuccess?: (value: Value) => void,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    const result = await operation();
    isRunningRef.current = false;
    setIsRunning(false);
    if (!result) return;
    if ('failure' in result) setFailure(result.failure);
    else onSuccess?.(result.value);
  }

  return { runOperation, isRunning, failure, clearFailure: () => setFailure(null) };
}
