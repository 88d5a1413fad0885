import { useEffect, useEffectEvent, useState } from 'react';

type Result<Value> = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/** Reads again whenever `input` changes, and keeps only the answer for the latest. */
export function useAsync<Input, Value>(input: Input, read: (input: Input) => Promise<Value>): Result<Value> {
  const [answer, setAnswer] = useState<{ input: Input; result: Result<Value> }>();
  const readLatest = useEffectEvent(read);
  useEffect(() => {
    let wanted = true;
    readLatest(input).then(
      (value) => wanted && setAnswer({ input, result: { status: 'ready', value } }),
      () => wanted && setAnswer({ input, result: { status: 'failed' } }),
    );
    return () => {
      wanted = false;
    };
  }, [input]);
  return answer && answer.input === input ? answer.result : { status: 'loading' };
}
