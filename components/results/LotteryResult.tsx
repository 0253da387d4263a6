// One lottery in one draw: its numbers, and each class with what it needs, its odds and its payout.
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Draw, PayoutRow } from '../../domain/content/draw';
import type { Game } from '../../domain/games/game';
import { drawnResult } from '../../domain/games/hits';
import {
  classesOf,
  digitLengths,
  digitsOfClass,
  HIT_CLASSES,
  payoutTable,
  playsEndings,
  splitKenoClass,
  type Lottery,
} from '../../domain/games/lotteries';
import { classChance } from '../../domain/games/odds';
import { useI18n } from '../../hooks/useI18n';
import { className, joinParts } from '../../i18n/phrases';
import { Heading, Note } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';
import { Row, Divider, AppCard } from '../common/layout';
import { Digits } from '../numbers/Digits';
import { DrawnNumbers } from '../numbers/DrawnNumbers';
import { PrizeLine } from './PrizeLine';

export interface LotteryResultProps {
  game: Game;
  lottery: Lottery;
  draw: Draw;
  /** Follows the numbers. Endings stand beside their classes, so there it comes last. */
  children?: ReactNode;
}

interface ClassLineProps extends Pick<LotteryResultProps, 'lottery' | 'draw'> {
  winClass: number;
  row: PayoutRow | undefined;
}

function ClassLine({ lottery, draw, winClass, row }: ClassLineProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { rule } = lottery;
  const lengths = digitLengths(lottery, draw);
  const digits = digitsOfClass(rule, lengths, winClass);
  const endings = playsEndings(rule) ? drawnResult(lottery, draw).digits : [];

  function condition(): string {
    if (rule === 'keno') return className(i18n, rule, winClass);
    if (rule !== 'lotto' && rule !== 'jackpot') return t('annual.digits', { count: digits });
    const [hits, extra] = HIT_CLASSES[rule][winClass - 1] ?? [];
    if (rule === 'jackpot') return t('results.hitsExtra', { hits, extra });
    return t(extra ? 'results.hitsSuper' : 'results.hits', { hits });
  }

  const winners = row?.winners
    ? t('results.winners', { winners: format.count(row.winners) })
    : t('results.noWinner');
  return (
    <PrizeLine
      label={condition()}
      prize={row}
      withoutAmount={row?.winners ? t('results.noCash') : undefined}
      note={joinParts([
        rule !== 'keno' && className(i18n, rule, winClass),
        row && winners,
        format.odds(classChance(rule, winClass, lengths)),
      ])}
    >
      {endings.length > 0 && (
        <Row wrap gap="m" style={{ rowGap: 0 }}>
          {endings
            .filter((ending) => ending.length === digits)
            .map((ending, position) => (
              <Digits key={position} digits={ending} />
            ))}
        </Row>
      )}
    </PrizeLine>
  );
}

export function LotteryResult({ game, lottery, draw, children }: LotteryResultProps): ReactElement {
  const { t } = useI18n();
  const [chosenType, setChosenType] = useState<number>();
  const { rule } = lottery;
  const table = payoutTable(lottery, draw);
  const bestIsHighest = rule === 'keno' || playsEndings(rule);
  const classes = (
    table.length > 0 ? table.map((row) => row.class) : classesOf(lottery, draw, game)
  ).sort((a, b) => (bestIsHighest ? b - a : a - b));
  // Keno's table is shown one type at a time.
  const types = rule === 'keno' ? [...new Set(classes.map((c) => splitKenoClass(c).type))] : [];
  const type = types.find((each) => each === chosenType) ?? types.at(0);

  return (
    <AppCard testID={`result-${lottery.id}`}>
      <Heading>{lottery.name}</Heading>
      {!playsEndings(rule) && (
        <>
          <DrawnNumbers rule={rule} result={drawnResult(lottery, draw)} />
          {children}
        </>
      )}
      <Divider />
      {(draw.status !== 'payoutsFinal' || table.length === 0) && (
        <Note>{t('results.payoutsPending')}</Note>
      )}
      {type !== undefined && (
        <>
          <Note>
            {joinParts([t('results.kenoType'), table.length > 0 && t('results.perEuro')])}
          </Note>
          <ChipGroup label={t('results.kenoType')}>
            {types.map((each) => (
              <Chip
                key={each}
                label={String(each)}
                chosen={each === type}
                onPress={() => setChosenType(each)}
                testID={`results-type-${each}`}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {classes
        .filter((winClass) => type === undefined || splitKenoClass(winClass).type === type)
        .map((winClass) => (
          <ClassLine
            key={winClass}
            lottery={lottery}
            draw={draw}
            winClass={winClass}
            row={table.find((row) => row.class === winClass)}
          />
        ))}
      {playsEndings(rule) && children}
    </AppCard>
  );
}
