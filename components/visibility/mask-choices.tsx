import { STATE_ICONS } from '@/components/cell/editor-mark';
import { Choice } from '@/components/ui/choice';
import { t } from '@/locales';
import { SCOPES, type Scope } from '@/rules/visibility/masking';
import { VISIBILITIES, type Visibility } from '@/types/story';

export function StateChoice({
  value,
  onChange,
}: {
  value: Visibility | undefined;
  onChange(value: Visibility): void;
}) {
  const options = VISIBILITIES.map((state) => ({
    value: state,
    label: t(`states.${state}`),
    icon: STATE_ICONS[state],
    testID: `make-${state}`,
  }));
  return <Choice label={t('visibility.title')} options={options} value={value} onChange={onChange} />;
}

export function ScopeChoice({ value, onChange }: { value: Scope; onChange(value: Scope): void }) {
  const options = SCOPES.map((scope) => ({
    value: scope,
    label: t(`scopes.${scope}`),
    testID: `scope-${scope}`,
  }));
  return (
    <Choice
      quiet
      label={t('scopes.label')}
      options={options}
      value={value}
      onChange={(scope) => onChange(scope === value ? 'this' : scope)}
    />
  );
}
