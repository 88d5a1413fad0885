import { Hint } from '@/components/ui/app-text';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';

/** Says why Bluetooth switches cannot be heard, where they cannot. */
export function SwitchProblem() {
  const problem = useApp().services.switchInput.problem?.();
  if (!problem) return null;
  return (
    <Hint testID="switch-problem" color="warningText">
      {t(`switchProblem.${problem}`)}
    </Hint>
  );
}
