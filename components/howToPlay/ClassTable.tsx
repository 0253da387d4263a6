// Every class of a game with its odds, and its fixed prize at the chosen share or Keno type.
import { useState, type ReactElement } from 'react';

import type { Game } from '../../domain/games/game';
import { bestClassFirst, typeOfClass } from '../../domain/games/lotteries';
import { classChance } from '../../domain/games/odds';
import { shareOfPrize } from '../../domain/games/prizes';
import { KINDS, RULES } from '../../domain/games/tables';
import type { Play } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import { className, conditionPhrase, joinParts, shareName } from '../../i18n/phrases';
import { Heading, Note } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';
import { AppCard } from '../common/layout';
import { PrizeLine } from '../results/PrizeLine';
import { TypeChoice } from '../results/TypeChoice';

export interface ClassTableProps {
  /** The game whose draws are played. */
  drawn: Game;
  /** An annual ticket's. */
  shares: readonly number[] | undefined;
  play: Play | undefined;
  ownNumber: string | undefined;
}

export function ClassTable({ drawn, shares, play, ownNumber }: ClassTableProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { rule, offers } = KINDS[drawn.kind];
  const [share, setShare] = useState(play?.annual?.share ?? Math.max(...(shares ?? [1])));
  const [type, setType] = useState(play?.panels.at(0)?.kenoType ?? offers.types.at(-1));
  const classes = bestClassFirst(rule, RULES[rule].classes(drawn, []));
  return (
    <AppCard testID="class-table">
      <Heading>{t('howToPlay.classes')}</Heading>
      {shares && (
        <ChipGroup label={t('annual.share')}>
          {shares.map((each) => (
            <Chip
              key={each}
              label={shareName(i18n, each)}
              chosen={each === share}
              onPress={() => setShare(each)}
              testID={`guide-share-${each}`}
            />
          ))}
        </ChipGroup>
      )}
      {type !== undefined && (
        <TypeChoice
          types={offers.types}
          chosen={type}
          onChoose={setType}
          hasAmounts
          testID="guide-type"
        />
      )}
      {classes
        .filter((winClass) => typeOfClass(rule, winClass) === type)
        .map((winClass) => {
          const condition = RULES[rule].condition(winClass, []);
          const planned = drawn.prizePlan?.find((prize) => prize.class === winClass);
          return (
            <PrizeLine
              key={winClass}
              whole
              label={conditionPhrase(i18n, condition)}
              prize={planned && shareOfPrize(planned, share)}
              note={joinParts([
                type === undefined && className(i18n, rule, winClass),
                format.odds(classChance(rule, winClass)),
                ownNumber &&
                  condition.by === 'digits' &&
                  t('howToPlay.ownDigits', { digits: ownNumber.slice(-condition.digits) }),
              ])}
            />
          );
        })}
      <Note>
        {[t('howToPlay.oddsNote'), !drawn.prizePlan && t('howToPlay.poolNote')]
          .filter(Boolean)
          .join(' ')}
      </Note>
    </AppCard>
  );
}
