// The result of a check, or the screen of an annual ticket.
import type { ReactElement } from 'react';

import { Note } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { EmptyState, Spinner } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { HowToPlayLink } from '../../components/editor/HowToPlayLink';
import { OrderReport } from '../../components/receipt/OrderReport';
import { OrderActions } from '../../components/slips/OrderActions';
import { orderedPlay } from '../../domain/slips/replay';
import type { RouteProps } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { useReceipt, type KnownReceipt } from '../../hooks/useReceipt';
import { useReplay } from '../../hooks/useReplay';
import { useChecks } from '../../stores/appStores';
import { showToast } from '../../stores/toastStore';

function NoResult({ phase, refresh }: KnownReceipt): ReactElement {
  const { t } = useI18n();
  const retry = (
    <AppButton kind="main" label={t('common.retry')} onPress={refresh} testID="retry" />
  );
  if (phase === 'offline')
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        text={t('check.offlineText')}
      />
    );
  if (phase === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('check.status.error')}
        text={t('check.errorText')}
        testID="check-error"
      >
        {retry}
      </EmptyState>
    );
  }
  if (phase !== 'answered')
    return (
      <>
        <Spinner />
        {phase === 'waiting' && <Note align="center">{t('check.waiting')}</Note>}
      </>
    );
  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('check.notFoundTitle')}
      text={t('check.notFound')}
      testID="check-not-found"
    >
      {retry}
    </EmptyState>
  );
}

export function ReceiptScreen({
  route: { params },
  navigation,
}: RouteProps<'Receipt'>): ReactElement {
  const { t } = useI18n();
  const receipt = useReceipt(params.orderNumber, params.source);
  const { check, isSaved } = receipt;
  const replay = useReplay(check);
  const slip = check && orderedPlay(check);
  const game = useGame(slip?.gameId);
  if (!check || check.status === 'notFound') {
    return (
      <Page title={t('check.result')}>
        <NoResult {...receipt} />
        <Note align="center" selectable>
          {t('handover.order', { number: params.orderNumber })}
        </Note>
      </Page>
    );
  }

  const save = async (): Promise<void> => {
    if (await useChecks.getState().save([check]))
      showToast({ tone: 'good', text: t('check.saved') });
  };
  const gameName = check.detail?.gameName ?? game?.name ?? t('check.result');
  return (
    <Page
      list
      title={slip?.annual ? t('annual.title') : gameName}
      actions={
        game &&
        slip?.annual && (
          <HowToPlayLink
            onPress={() => navigation.navigate('HowToPlay', { gameId: game.id, play: slip })}
          />
        )
      }
      footer={
        (!isSaved || replay) && (
          <>
            {!isSaved && (
              <AppButton kind="main" label={t('check.save')} onPress={save} testID="save-check" />
            )}
            {replay && <OrderActions {...replay} />}
          </>
        )
      }
    >
      <OrderReport {...receipt} check={check} />
    </Page>
  );
}
