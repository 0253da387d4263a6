// One lottery in one draw: its numbers, and its payout table with winners and computed odds.
import type { ReactElement } from 'react';

import type { Draw } from '../../domain/draw';
import { drawnResult } from '../../domain/hits';
import {
  digitLengths,
  digitsOfClass,
  HIT_CLASSES,
  payoutTable,
  playsEndings,
  type Lottery,
} from '../../domain/lotteries';
import { classChance } from '../../domain/odds';
import { useWording } from '../../hooks/useWording';
import { className, joined } from '../../i18n/phrases';
import { Rule, Tile } from '../common/layout';
import { Heading, Note } from '../common/Txt';
import { DrawnNumbers } from '../numbers/DrawnNumbers';
import { PrizeLine } from './PrizeLine';

export function LotteryResult({ lottery, draw }: { lottery: Lottery; draw: Draw }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { rule } = lottery;
  const lengths = digitLengths(lottery, draw);
  const bestIsHighest = rule === 'keno' || playsEndings(rule);
  const rows = [...payoutTable(lottery, draw)].sort(
    (a, b) => (a.class - b.class) * (bestIsHighest ? -1 : 1)
  );

  function condition(winClass: number): string | undefined {
    if (rule === 'keno') return undefined;
    if (rule !== 'lotto' && rule !== 'jackpot')
      return t('annual.digits', { count: digitsOfClass(rule, lengths, winClass) });
    const [hits, extra] = HIT_CLASSES[rule][winClass - 1] ?? [];
    if (rule === 'jackpot') return t('results.hitsExtra', { hits, extra });
    return t(extra ? 'results.hitsSuper' : 'results.hits', { hits });
  }

  return (
    <Tile testID={`result-${lottery.id}`}>
      <Heading>{lottery.name}</Heading>
      <DrawnNumbers rule={rule} result={drawnResult(lottery, draw)} />
      <Rule />
      {draw.status !== 'payoutsFinal' && <Note>{t('results.payoutsPending')}</Note>}
      {rule === 'keno' && rows.length > 0 && <Note>{t('results.perEuro')}</Note>}
      {rows.map((row) => (
        <PrizeLine
          key={row.class}
          label={className(wording, rule, row.class)}
          prize={row}
          note={joined([
            condition(row.class),
            row.winners > 0
              ? t('results.winners', { winners: format.count(row.winners) })
              : t('results.noWinner'),
            format.odds(classChance(rule, row.class, lengths)),
          ])}
        />
      ))}
    </Tile>
  );
}
