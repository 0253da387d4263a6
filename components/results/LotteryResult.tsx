// One lottery in one draw: its numbers, and each class with what it needs, its odds and its payout.
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Draw, PayoutRow } from '../../domain/content/draw';
import type { Game } from '../../domain/games/game';
import { drawnResult } from '../../domain/games/hits';
import {
  bestClassFirst,
  classesOf,
  digitLengths,
  payoutTable,
  playsEndings,
  typeOfClass,
  type Lottery,
} from '../../domain/games/lotteries';
import { classChance } from '../../domain/games/odds';
import { RULES } from '../../domain/games/tables';
import { useI18n } from '../../hooks/useI18n';
import { className, conditionPhrase, joinParts } from '../../i18n/phrases';
import { Heading, Note } from '../common/AppText';
import { BelowFold } from '../common/BelowFold';
import { Row, Divider, AppCard } from '../common/layout';
import { Digits } from '../numbers/Digits';
import { DrawnNumbers } from '../numbers/DrawnNumbers';
import { PrizeLine } from './PrizeLine';
import { TypeChoice } from './TypeChoice';

/** As many classes as a screen shows under the numbers. */
const FIRST_LINES = 5;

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
  const condition = RULES[rule].condition(winClass, lengths);
  const endings = playsEndings(rule) ? drawnResult(lottery, draw).digits : [];

  const winners = row?.winners
    ? t('results.winners', { winners: format.count(row.winners) })
    : t('results.noWinner');
  return (
    <PrizeLine
      label={conditionPhrase(i18n, condition)}
      prize={row}
      withoutAmount={row?.winners ? t('results.noCash') : undefined}
      note={joinParts([
        condition.by !== 'type' && className(i18n, rule, winClass),
        row && winners,
        format.odds(classChance(rule, winClass, lengths)),
      ])}
    >
      {endings.length > 0 && (
        <Row wrap gap="m" style={{ rowGap: 0 }}>
          {endings
            .filter((ending) => condition.by === 'digits' && ending.length === condition.digits)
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
  const classes = bestClassFirst(
    rule,
    table.length > 0 ? table.map((row) => row.class) : classesOf(lottery, draw, game)
  );
  // Keno's table is shown one type at a time.
  const types = [...new Set(classes.flatMap((winClass) => typeOfClass(rule, winClass) ?? []))];
  const type = types.find((each) => each === chosenType) ?? types.at(0);
  const lines = classes
    .filter((winClass) => typeOfClass(rule, winClass) === type)
    .map((winClass) => (
      <ClassLine
        key={winClass}
        lottery={lottery}
        draw={draw}
        winClass={winClass}
        row={table.find((row) => row.class === winClass)}
      />
    ));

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
        <TypeChoice
          types={types}
          chosen={type}
          onChoose={setChosenType}
          hasAmounts={table.length > 0}
          testID="results-type"
        />
      )}
      {lines.slice(0, FIRST_LINES)}
      <BelowFold>
        {lines.slice(FIRST_LINES)}
        {playsEndings(rule) && children}
      </BelowFold>
    </AppCard>
  );
}
