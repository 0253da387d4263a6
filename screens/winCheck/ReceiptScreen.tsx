// The result of a check, or the screen of an annual ticket.
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { TicketPill, TicketReport } from '../../components/annual/TicketReport';
import { Note } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { Column } from '../../components/common/layout';
import { EmptyState, Spinner } from '../../components/common/messages';
import { Page, PAGE_SCROLL } from '../../components/common/Page';
import { CheckNotices } from '../../components/receipt/CheckNotices';
import { PlayedDrawCard } from '../../components/receipt/PlayedDrawCard';
import { SlipVerdict } from '../../components/receipt/SlipVerdict';
import { KINDS } from '../../domain/games/tables';
import type { RouteProps } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useReceipt, type KnownReceipt } from '../../hooks/useReceipt';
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

export function ReceiptScreen({ route: { params } }: RouteProps<'Receipt'>): ReactElement {
  const { t, format } = useI18n();
  const receipt = useReceipt(params.orderNumber, params.source);
  const { check, isSaved } = receipt;
  const order = (
    <Note align="center" selectable>
      {t('handover.order', { number: params.orderNumber })}
    </Note>
  );
  if (!check || check.status === 'notFound') {
    return (
      <Page title={t('check.result')}>
        <NoResult {...receipt} />
        {order}
      </Page>
    );
  }

  const { detail } = check;
  const ticket = detail && KINDS[detail.gameKind].isAnnual && { check, detail };
  const checkedAt = Date.parse(check.checkedAt);
  const save = async (): Promise<void> => {
    if (await useChecks.getState().save([check]))
      showToast({ tone: 'good', text: t('check.saved') });
  };
  return (
    <Page
      list
      title={t(ticket ? 'annual.title' : 'check.result')}
      actions={ticket && <TicketPill detail={ticket.detail} />}
      footer={
        !isSaved && (
          <AppButton kind="main" label={t('check.save')} onPress={save} testID="save-check" />
        )
      }
    >
      <FlatList
        {...PAGE_SCROLL}
        data={ticket ? [] : detail?.draws}
        keyExtractor={(_, position) => String(position)}
        renderItem={({ item }) => detail && <PlayedDrawCard detail={detail} draw={item} />}
        initialNumToRender={1}
        maxToRenderPerBatch={3}
        ListHeaderComponent={
          <Column gap="sm">
            <CheckNotices {...receipt} check={check} />
            {ticket ? <TicketReport {...ticket} /> : <SlipVerdict check={check} />}
          </Column>
        }
        ListFooterComponent={
          <Column gap="xs">
            {order}
            <Note
              size="small"
              align="center"
            >{`${t('common.noGuarantee')} ${t('check.checkedAt', { time: format.stamp(checkedAt) })}`}</Note>
          </Column>
        }
      />
    </Page>
  );
}
