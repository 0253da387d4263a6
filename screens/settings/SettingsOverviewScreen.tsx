// Settings: reminders, language, the camera's status, help, About, and deleting local data.
import { useState, type ReactElement } from 'react';

import { Heading, AppText } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { LanguageChoice } from '../../components/common/LanguageChoice';
import { AppCard } from '../../components/common/layout';
import { ErrorLine, Notice } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { LinkRow } from '../../components/common/rows';
import { Sheet } from '../../components/common/Sheet';
import { isUnsettled } from '../../domain/basket/settlement';
import type { RouteProps } from '../../hooks/routes';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useI18n } from '../../hooks/useI18n';
import { stores, useHandover } from '../../stores/appStores';

function DeleteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useI18n();
  const unsettled = useHandover(({ records }) => records.some(isUnsettled));
  const [failed, setFailed] = useState(false);
  return (
    <Sheet title={t('settings.deleteTitle')} onClose={onClose}>
      <AppText>{t('settings.deleteText')}</AppText>
      {unsettled && <Notice tone="waiting" text={t('settings.deleteHandover')} />}
      <ErrorLine text={failed ? t('settings.deleteFailed') : undefined} />
      <AppButton
        kind="danger"
        label={t('common.delete')}
        onPress={async () => setFailed(!(await stores.deleteLocalData()))}
        testID="confirm-delete"
      />
      <AppButton label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

function CameraRow(): ReactElement {
  const { t } = useI18n();
  const { status, canAsk, request, openSettings } = useCameraAccess();
  return (
    <LinkRow
      label={t('settings.camera')}
      value={status && t(`settings.cameraStatus.${status}`)}
      onPress={canAsk ? request : openSettings}
    />
  );
}

export function SettingsOverviewScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useI18n();
  const [deleting, setDeleting] = useState(false);
  return (
    <Page title={t('settings.title')}>
      <AppCard>
        <LinkRow
          label={t('reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
          testID="open-reminders"
        />
        <CameraRow />
        <LinkRow
          label={t('help.title')}
          onPress={() => navigation.navigate('ResponsiblePlay')}
          testID="open-help"
        />
        <LinkRow
          label={t('about.link')}
          onPress={() => navigation.navigate('About')}
          testID="open-about"
        />
      </AppCard>
      <AppCard>
        <Heading>{t('settings.language')}</Heading>
        <LanguageChoice />
      </AppCard>
      <AppButton
        kind="danger"
        icon="trash-outline"
        label={t('settings.deleteData')}
        onPress={() => setDeleting(true)}
        testID="delete-data"
      />
      {deleting && <DeleteSheet onClose={() => setDeleting(false)} />}
    </Page>
  );
}
