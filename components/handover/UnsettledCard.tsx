// A handover that is not settled: how far it got, and what the player can safely do.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumOf } from '../../domain/counting';
import { phaseOf, type HandoverRecord } from '../../domain/settlement';
import { useNow } from '../../hooks/useNow';
import { useSpoken } from '../../hooks/useSpoken';
import { useWebsite } from '../../hooks/useWebsite';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/phrases';
import { useHandover } from '../../stores/appStores';
import { CORNER, INK, wash } from '../../theme/tokens';
import { Action } from '../common/buttons';
import { Glyph } from '../common/Glyph';
import { Column, Row, Tile } from '../common/layout';
import { Pill } from '../common/messages';
import { Heading, Note, Txt } from '../common/Txt';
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
      <View style={[styles.mark, { backgroundColor: wash(tone) }]}>
        <Glyph name={done ? 'checkmark' : 'ellipsis-horizontal'} tone={tone} size={18} />
      </View>
      <Column gap="none" grow>
        <Txt size="note" weight="medium" tone={tone}>
          {title}
        </Txt>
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
  const { t, format } = useWording();
  const { key, items, startedAt, payingSince, cancelAsked } = record;
  const wait = useHandover((state) => state.waits[key]);
  const phase = phaseOf(record, wait, useNow());
  const [asking, setAsking] = useState(false);
  const busy = useHandover((state) => state.progress !== undefined);
  const { settle, cancel, decide } = useHandover.getState();
  const openWebsite = useWebsite();
  const [title, advice] = [t(`handover.title.${phase}`), t(`handover.advice.${phase}`)];
  const spoken = useSpoken(`${title}. ${advice}`, 'alert');
  const sent = joined([
    t('slip.slips', { count: items.length }),
    format.money(sumOf(items, ({ slip }) => slip.costCents)),
    format.stamp(startedAt),
  ]);
  return (
    <Tile gap="m" style={styles.card} testID={`handover-${phase}`}>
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
            <Action
              grow
              kind="main"
              label={t('handover.continue')}
              disabled={!onContinue}
              onPress={onContinue}
              testID="handover-continue"
            />
            <Action
              grow
              label={t('common.cancel')}
              disabled={busy}
              onPress={() => cancel(key)}
              testID="handover-cancel"
            />
          </>
        ) : (
          <>
            <Action
              grow
              kind="main"
              label={t('handover.checkAgain')}
              onPress={settle}
              testID="handover-check"
            />
            {phase !== 'away' && (
              <Action grow label={t('account.title')} onPress={() => openWebsite('accountUrl')} />
            )}
          </>
        )}
        {phase === 'unknown' && (
          <>
            <Action grow label={t('handover.wereEntered')} onPress={() => setAsking(true)} />
            <Action grow label={t('handover.wereNot')} onPress={() => decide(key, false)} />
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
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: `${INK.waiting}80` },
  step: { gap: 12 },
  mark: {
    width: 32,
    height: 32,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
