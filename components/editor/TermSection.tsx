// A slip's draw days and weeks.
import type { ReactElement } from 'react';

import { range } from '../../domain/common/counting';
import { WEEKDAYS } from '../../domain/common/dates';
import { withDayToggled } from '../../domain/slips/draft';
import { MAX_WEEKS } from '../../domain/slips/slip';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { Heading } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';
import { AppCard } from '../common/layout';
import { ProblemLine } from './ProblemLine';

export function TermSection(): ReactElement {
  const { t } = useI18n();
  const edit = useDraftEdit();
  const offered = useEditor(({ game }) => game.drawDays);
  const days = useEditor(({ draft }) => draft.drawDays);
  const weeks = useEditor(({ draft }) => draft.weeks);
  // A day that is no longer on offer stays in view until the player drops it.
  const shownDays = WEEKDAYS.filter((day) => offered.includes(day) || days.includes(day));
  return (
    <AppCard>
      <Heading>{t('editor.drawDays')}</Heading>
      <ChipGroup role="group" label={t('editor.drawDays')}>
        {shownDays.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={t(`weekday.${day}`)}
            chosen={days.includes(day)}
            onPress={() => edit((draft) => withDayToggled(draft, day))}
            testID={`day-${day}`}
          />
        ))}
      </ChipGroup>
      <ProblemLine problems={['drawDays', 'weeks']} />
      <Heading>{t('editor.weeks')}</Heading>
      <ChipGroup label={t('editor.weeks')}>
        {range(1, MAX_WEEKS).map((count) => (
          <Chip
            key={count}
            label={String(count)}
            aria-label={t('slip.weeks', { count })}
            chosen={count === weeks}
            onPress={() => edit((draft) => ({ ...draft, weeks: count }))}
            testID={`weeks-${count}`}
          />
        ))}
      </ChipGroup>
    </AppCard>
  );
}
