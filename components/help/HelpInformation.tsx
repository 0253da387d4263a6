// The addiction warning, the way to counselling, and how exclusion works.
import { useState, type ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { callHelpLine, HELP_LINE, openHelpSite } from '../../services/helpLine';
import { Action } from '../common/buttons';
import { Tile } from '../common/layout';
import { ErrorLine } from '../common/messages';
import { Heading, Note, Txt } from '../common/Txt';

export function HelpInformation(): ReactElement {
  const { t } = useWording();
  const [unopened, setUnopened] = useState<string>();
  const { number, site } = HELP_LINE;
  return (
    <>
      <Txt>{t('help.warning')}</Txt>
      <Tile>
        <Heading>{t('help.counselling')}</Heading>
        <Note>{t('help.counsellingText')}</Note>
        <Action
          kind="main"
          icon="call-outline"
          label={t('help.call', { number })}
          onPress={() => callHelpLine().catch(() => setUnopened(number))}
          testID="call-help"
        />
        <Action
          icon="open-outline"
          label={site}
          onPress={() => openHelpSite().catch(() => setUnopened(site))}
        />
        <ErrorLine text={unopened && t('help.cannotOpen', { address: unopened })} />
      </Tile>
      <Tile>
        <Heading>{t('help.exclusion')}</Heading>
        <Note>{t('help.exclusionText')}</Note>
      </Tile>
    </>
  );
}
