import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Form, Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { CREDITS } from '@/data/credits';

export function CreditsScreen() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<string | null>(null);
  return (
    <Screen title={t('credits.title')}>
      <Form>
        {CREDITS.map(({ title, credit, licence, notice }) => (
          <Section key={title} title={title}>
            <AppText size="small">{credit}</AppText>
            <Hint>{licence}</Hint>
            <Button
              label={t('credits.notice')}
              aria-expanded={opened === title}
              onPress={() => setOpened(opened === title ? null : title)}
            />
            {opened === title && <Hint size="caption">{notice}</Hint>}
          </Section>
        ))}
      </Form>
    </Screen>
  );
}
