// A ticket's year at a glance: one mark per draw, round where it won.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { winsOf } from '../../domain/orders/orderWins';
import type { PlayedDraw, ReceiptDetail } from '../../domain/orders/receipt';
import { ownDraws } from '../../domain/orders/receiptCheck';
import type { TicketProgress } from '../../domain/slips/annualTicket';
import { useI18n } from '../../hooks/useI18n';
import { RADIUS, SPACING, PALETTE } from '../../theme/tokens';
import { Heading, Note } from '../common/AppText';
import { Row, AppCard } from '../common/layout';

export interface TicketYearProps {
  detail: ReceiptDetail;
  progress: TicketProgress;
}

export function TicketYear({ detail, progress }: TicketYearProps): ReactElement {
  const { t, format } = useI18n();
  const { drawn, total, next, lastDate } = progress;
  const won = new Set(winsOf(detail).map(({ draw }) => draw.date));

  function lookOf({ date, state }: PlayedDraw): keyof typeof styles {
    if (won.has(date)) return 'won';
    if (state === 'final') return 'final';
    if (!next || date < next.date) return 'pending';
    return date === next.date ? 'next' : 'coming';
  }

  return (
    <AppCard testID="ticket-year">
      <Row spread>
        <Heading>{t('annual.progress', { drawn, total })}</Heading>
        {next && <Note>{t('annual.next', { date: format.day(next.date) })}</Note>}
      </Row>
      <View aria-hidden style={styles.marks}>
        {ownDraws(detail).map((draw) => (
          <View key={draw.date} style={styles.cell}>
            <View style={[styles.mark, styles[lookOf(draw)]]} />
          </View>
        ))}
      </View>
      <Note>{t(next ? 'annual.ends' : 'annual.endedOn', { date: format.date(lastDate) })}</Note>
    </AppCard>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  // Thirteen to a row: a quarter of a year.
  cell: { width: '7.69%', padding: 2 },
  mark: { aspectRatio: 1, borderRadius: SPACING.xs },
  won: { backgroundColor: PALETTE.good, borderRadius: RADIUS.round },
  final: { backgroundColor: PALETTE.outline },
  pending: { borderWidth: 2, borderStyle: 'dashed', borderColor: PALETTE.waiting },
  next: { borderWidth: 2, borderColor: PALETTE.link },
  coming: { borderWidth: 1, borderColor: PALETTE.outline },
});
