// A handover that is not settled: how far it got, and what the player can safely do.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { phaseOf, type HandoverRecord } from '../../domain/basket/settlement';
import { sumOf } from '../../domain/common/counting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useWebsite } from '../../hooks/useWebsite';
import { joinParts } from '../../i18n/phrases';
import { useHandover } from '../../stores/appStores';
import { RADIUS, PALETTE, tint, SPACING } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { Heading, Note, AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Column, Row, AppCard } from '../common/layout';
import { Pill } from '../common/messages';
import { EnteredQuestion } from './EnteredQuestion';

function Step({
  done,
  title,
  note,
}: {
  done?: boolean;
  title: string;
  note: string;
}): ReactElement {
  const tone = done ? 'good' : 'waiting';
  return (
    <Row accessible style={styles.step}>
      <View style={[styles.mark, { backgroundColor: tint(tone) }]}>
        <AppIcon name={done ? 'checkmark' : 'ellipsis-horizontal'} tone={tone} size={18} />
      </View>
      <Column gap="none" grow>
        <AppText size="note" weight="medium" tone={tone}>
          {title}
        </AppText>
        <Note>{note}</Note>
      </Column>
    </Row>
  );
}

export interface UnsettledCardProps {
  record: HandoverRecord;
  /** Missing while the basket cannot be handed over. */
  onContinue?: () => unknown;
}

export function UnsettledCard({ record, onContinue }: UnsettledCardProps): ReactElement {
  const { t, format } = useI18n();
  const { key, items, startedAt, payingSince, cancelAsked } = record;
  const wait = useHandover((state) => state.waits[key]);
  const phase = phaseOf(record, wait, useNow());
  const [asking, setAsking] = useState(false);
  const busy = useHandover((state) => state.progress !== undefined);
  const { settle, cancel, decide } = useHandover.getState();
  const openWebsite = useWebsite();
  const [title, advice] = [t(`handover.title.${phase}`), t(`handover.advice.${phase}`)];
  const spoken = useAnnouncement(`${title}. ${advice}`, 'alert');
  const sent = joinParts([
    t('slip.slips', { count: items.length }),
    format.money(sumOf(items, ({ slip }) => slip.costCents)),
    format.stamp(startedAt),
  ]);
  return (
    <AppCard gap="m" style={styles.card} testID={`handover-${phase}`}>
      <Column {...spoken}>
        <Row spread>
          <Heading>{title}</Heading>
          <Pill tone="waiting" label={t('handover.open')} />
        </Row>
        <Step done title={t('handover.step.sent')} note={sent} />
        {payingSince !== undefined && (
          <Step
            done
            title={t('handover.step.paymentStarted')}
            note={t(cancelAsked ? 'handover.step.tooLateToCancel' : 'handover.step.onWebsite')}
          />
        )}
        <Step title={t('handover.step.unconfirmed')} note={advice} />
      </Column>
      <Row wrap>
        {phase === 'unfinished' ? (
          <>
            <AppButton
              grow
              kind="main"
              label={t('handover.continue')}
              disabled={!onContinue}
              onPress={onContinue}
              testID="handover-continue"
            />
            <AppButton
              grow
              label={t('common.cancel')}
              disabled={busy}
              onPress={() => cancel(key)}
              testID="handover-cancel"
            />
          </>
        ) : (
          <>
            <AppButton
              grow
              kind="main"
              label={t('handover.checkAgain')}
              onPress={settle}
              testID="handover-check"
            />
            {phase !== 'away' && (
              <AppButton
                grow
                label={t('account.title')}
                onPress={() => openWebsite('accountUrl')}
              />
            )}
          </>
        )}
        {phase === 'unknown' && (
          <>
            <AppButton grow label={t('handover.wereEntered')} onPress={() => setAsking(true)} />
            <AppButton grow label={t('handover.wereNot')} onPress={() => decide(key, false)} />
          </>
        )}
      </Row>
      {asking && phase === 'unknown' && (
        <EnteredQuestion
          sent={sent}
          onConfirm={() => decide(key, true)}
          onClose={() => setAsking(false)}
        />
      )}
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: `${PALETTE.waiting}80` },
  step: { gap: SPACING.sm },
  mark: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
