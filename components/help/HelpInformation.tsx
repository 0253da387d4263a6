// The addiction warning, the way to counselling, and how exclusion works.
import type { ReactElement } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { HELP_LINE, phoneLink } from '../../services/outsideLinks';
import { Heading, Note, AppText } from '../common/AppText';
import { AppCard } from '../common/layout';
import { OutsideLink } from '../common/OutsideLink';

export function HelpInformation(): ReactElement {
  const { t } = useI18n();
  const { number, site } = HELP_LINE;
  return (
    <>
      <AppText>{t('help.warning')}</AppText>
      <AppCard>
        <Heading>{t('help.counselling')}</Heading>
        <Note>{t('help.counsellingText')}</Note>
        <OutsideLink
          kind="main"
          icon="call-outline"
          label={t('help.call', { number })}
          url={phoneLink(number)}
          testID="call-help"
        />
        <OutsideLink label={site} url={`https://www.${site}`} />
      </AppCard>
      <AppCard>
        <Heading>{t('help.exclusion')}</Heading>
        <Note>{t('help.exclusionText')}</Note>
      </AppCard>
    </>
  );
}
