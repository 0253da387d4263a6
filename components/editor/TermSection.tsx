// A slip's draw days and weeks, and the draws that they make.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { range } from '../../domain/common/counting';
import { WEEKDAYS } from '../../domain/common/dates';
import { isDaily, isDayFixed, nextDrawDay, withDayToggled } from '../../domain/slips/draft';
import { MAX_WEEKS } from '../../domain/slips/slip';
import { firstDrawDateOf, playedDates, spanOf } from '../../domain/slips/term';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { currentTime, useNow } from '../../hooks/useNow';
import { useDraws } from '../../hooks/useOffer';
import { SPACING } from '../../theme/tokens';
import { AppText, Heading, Note } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';
import { AppCard, Row } from '../common/layout';
import { ChoiceGrid } from './ChoiceGrid';
import { ProblemLine } from './ProblemLine';

function DrawDays(): ReactElement {
  const { t } = useI18n();
  const edit = useDraftEdit();
  const game = useEditor((state) => state.game);
  const days = useEditor(({ draft }) => draft.drawDays);
  const draws = useDraws(game);
  // A day that is no longer on offer stays in view until the player drops it.
  const shownDays = WEEKDAYS.filter((day) => game.drawDays.includes(day) || days.includes(day));
  const [first] = shownDays;

  function toggleDaily(): void {
    const drawDays = isDaily(days) ? [nextDrawDay(game, draws, currentTime())] : [...WEEKDAYS];
    edit((draft) => ({ ...draft, drawDays }));
  }

  if (shownDays.length === 1 && isDayFixed(days, game, first))
    return (
      <AppText weight="medium" testID={`day-${first}`}>
        {t('editor.onlyDay', { day: t(`weekday.${first}`) })}
      </AppText>
    );
  return (
    <ChipGroup role="group" label={t('editor.drawDays')}>
      {shownDays.map((day) => (
        <Chip
          key={day}
          role="checkbox"
          label={t(`weekday.${day}`)}
          chosen={days.includes(day)}
          onPress={() => edit((draft) => withDayToggled(draft, game, day))}
          testID={`day-${day}`}
        />
      ))}
      {isDaily(game.drawDays) && (
        <Chip
          grow
          role="checkbox"
          label={t('editor.daily')}
          chosen={isDaily(days)}
          onPress={toggleDaily}
          testID="day-all"
        />
      )}
    </ChipGroup>
  );
}

function PlayedDraws(): ReactElement | null {
  const { t, format } = useI18n();
  const game = useEditor((state) => state.game);
  const draft = useEditor((state) => state.draft);
  const first = firstDrawDateOf(draft, useDraws(game), useNow());
  const count = spanOf(draft, game).draws;
  if (count < 1) return null;
  const last = first && playedDates(draft, game, first).at(-1);
  return (
    <Note testID="slip-draws">
      {first && last
        ? t('editor.playedDraws', { count, first: format.day(first), last: format.day(last) })
        : `${t('slip.draws', { count })} ${t('slip.fromNext')}`}
    </Note>
  );
}

export function TermSection(): ReactElement {
  const { t } = useI18n();
  const edit = useDraftEdit();
  const weeks = useEditor(({ draft }) => draft.weeks);
  return (
    <AppCard>
      <Row spread style={styles.days}>
        <Heading>{t('editor.drawDays')}</Heading>
        <DrawDays />
      </Row>
      <ProblemLine problems={['drawDays']} />
      <Heading>{t('editor.weeks')}</Heading>
      <ChoiceGrid
        label={t('editor.weeks')}
        values={range(1, MAX_WEEKS)}
        chosen={weeks}
        spokenName={(count) => t('slip.weeks', { count })}
        onChoose={(count) => edit((draft) => ({ ...draft, weeks: count }))}
        testID="weeks"
      />
      <ProblemLine problems={['weeks']} />
      <PlayedDraws />
    </AppCard>
  );
}

const styles = StyleSheet.create({ days: { rowGap: SPACING.s } });
