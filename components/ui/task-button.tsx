import { useState } from 'react';

import { Button, type ButtonProps } from './button';

interface Props extends Omit<ButtonProps, 'onPress'> {
  onPress(): Promise<unknown>;
}

/** Looks inactive, and takes no second press, while its task is under way. */
export function TaskButton({ onPress, disabled, ...rest }: Props) {
  const [busy, setBusy] = useState(false);
  function start() {
    setBusy(true);
    void onPress().finally(() => setBusy(false));
  }
  return <Button {...rest} aria-busy={busy} disabled={busy || disabled} onPress={start} />;
}
