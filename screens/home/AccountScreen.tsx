// The ways to the operator's account area and registration.
import type { ReactElement } from 'react';

import { Action } from '../../components/common/buttons';
import { Tile } from '../../components/common/layout';
import { OfflineNotice } from '../../components/common/loadStates';
import { Page } from '../../components/common/Page';
import { Heading, Note, Txt } from '../../components/common/Txt';
import { FooterNotice } from '../../components/help/FooterNotice';
import { useWebsite } from '../../hooks/useWebsite';
import { useWording } from '../../hooks/useWording';
import { useDevice } from '../../stores/appStores';

export function AccountScreen(): ReactElement {
  const { t } = useWording();
  const openWebsite = useWebsite();
  const online = useDevice((state) => state.online);
  return (
    <Page title={t('account.title')}>
      {!online && <OfflineNotice />}
      <Txt>{t('account.text')}</Txt>
      <Action
        kind="main"
        icon="open-outline"
        label={t('account.open')}
        disabled={!online}
        onPress={() => openWebsite('accountUrl')}
        testID="account-open"
      />
      <Tile>
        <Heading>{t('account.newTitle')}</Heading>
        <Note>{t('account.newText')}</Note>
        <Action
          icon="open-outline"
          label={t('account.register')}
          disabled={!online}
          onPress={() => openWebsite('registerUrl')}
          testID="account-register"
        />
      </Tile>
      <FooterNotice />
    </Page>
  );
}
