// The addiction warning, the way to counselling, and how exclusion works.
import { useState, type ReactElement } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { callHelpLine, HELP_LINE, openHelpSite } from '../../services/helpLine';
import { Heading, Note, AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { AppCard } from '../common/layout';
import { ErrorLine } from '../common/messages';

export function HelpInformation(): ReactElement {
  const { t } = useI18n();
  const [unopened, setUnopened] = useState<string>();
  const { number, site } = HELP_LINE;
  return (
    <>
      <AppText>{t('help.warning')}</AppText>
      <AppCard>
        <Heading>{t('help.counselling')}</Heading>
        <Note>{t('help.counsellingText')}</Note>
        <AppButton
          kind="main"
          icon="call-outline"
          label={t('help.call', { number })}
          onPress={() => callHelpLine().catch(() => setUnopened(number))}
          testID="call-help"
        />
        <AppButton
          icon="open-outline"
          label={site}
          onPress={() => openHelpSite().catch(() => setUnopened(site))}
        />
        <ErrorLine text={unopened && t('help.cannotOpen', { address: unopened })} />
      </AppCard>
      <AppCard>
        <Heading>{t('help.exclusion')}</Heading>
        <Note>{t('help.exclusionText')}</Note>
      </AppCard>
    </>
  );
}
