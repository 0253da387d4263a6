// The ways to the operator's account area and registration.
import type { ReactElement } from 'react';

import { Heading, Note, AppText } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { AppCard } from '../../components/common/layout';
import { OfflineNotice } from '../../components/common/loadStates';
import { Page } from '../../components/common/Page';
import { FooterNotice } from '../../components/help/FooterNotice';
import { useI18n } from '../../hooks/useI18n';
import { useWebsite } from '../../hooks/useWebsite';
import { useDevice } from '../../stores/appStores';

export function AccountScreen(): ReactElement {
  const { t } = useI18n();
  const openWebsite = useWebsite();
  const online = useDevice((state) => state.online);
  return (
    <Page title={t('account.title')}>
      {!online && <OfflineNotice />}
      <AppText>{t('account.text')}</AppText>
      <AppButton
        kind="main"
        icon="open-outline"
        label={t('account.open')}
        disabled={!online}
        onPress={() => openWebsite('accountUrl')}
        testID="account-open"
      />
      <AppCard>
        <Heading>{t('account.newTitle')}</Heading>
        <Note>{t('account.newText')}</Note>
        <AppButton
          icon="open-outline"
          label={t('account.register')}
          disabled={!online}
          onPress={() => openWebsite('registerUrl')}
          testID="account-register"
        />
      </AppCard>
      <FooterNotice />
    </Page>
  );
}
