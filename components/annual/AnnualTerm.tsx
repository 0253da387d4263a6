// The first draw to choose, and the year that follows from it.
import { useState, type ReactElement } from 'react';

import { sharedDates } from '../../domain/slips/numbersInPlay';
import { playedDates, spanOf } from '../../domain/slips/term';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useNumbersInPlay } from '../../hooks/useNumbersInPlay';
import { Note } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Chip } from '../common/Chip';
import { Column, AppCard } from '../common/layout';
import { Notice } from '../common/messages';
import { FactRow, LinkRow } from '../common/rows';
import { Sheet } from '../common/Sheet';
import { ProblemLine } from '../editor/ProblemLine';

/** `itemId` is the basket item being edited, which cannot overlap itself. */
export function AnnualTerm({ itemId }: { itemId: string | undefined }): ReactElement {
  const { t, format } = useI18n();
  const edit = useDraftEdit();
  const { game, draft, starts } = useEditor((state) => state);
  const inPlay = useNumbersInPlay(game, useNow(), itemId);
  const [sheet, setSheet] = useState<'start' | 'dates'>();
  const chosen = draft.annual?.firstDrawDate ?? null;
  const first = chosen ?? starts.at(0);
  const dates = first ? playedDates(draft, game, first) : [];
  const last = dates.at(-1);
  const count = spanOf(draft, game).draws;
  const shared = sharedDates({ slipNumber: draft.slipNumber, dates }, inPlay);
  const close = (): void => setSheet(undefined);

  function choose(firstDrawDate: string | null): void {
    edit((before) => ({ ...before, annual: { ...before.annual, firstDrawDate } }));
    close();
  }

  return (
    <AppCard style={{ paddingVertical: 8 }}>
      <LinkRow
        label={t('annual.firstDraw')}
        value={first ? format.date(first) : t('annual.nextOpen')}
        onPress={() => setSheet('start')}
        testID="first-draw"
      />
      <ProblemLine problems={['firstDraw']} />
      {last && <FactRow label={t('annual.lastDraw')} value={format.date(last)} />}
      <FactRow label={t('annual.draws')} value={t('annual.endsByItself', { count })} />
      <Note>{t('annual.noSubscription')}</Note>
      {shared.length > 0 && (
        <Notice
          tone="waiting"
          icon="copy-outline"
          text={t('annual.overlap', { count: shared.length, first: format.date(shared[0]) })}
          testID="overlap"
        />
      )}
      {last && (
        <AppButton
          kind="link"
          label={t('annual.allDates', { count })}
          onPress={() => setSheet('dates')}
          testID="all-dates"
        />
      )}
      {sheet === 'start' && (
        <Sheet title={t('annual.firstDraw')} onClose={close}>
          <Column role="radiogroup" aria-label={t('annual.firstDraw')}>
            <Chip
              label={
                starts.length > 0
                  ? t('annual.nextOpenOn', { date: format.day(starts[0]) })
                  : t('annual.nextOpen')
              }
              chosen={chosen === null}
              onPress={() => choose(null)}
              testID="start-next"
            />
            {starts.map((date) => (
              <Chip
                key={date}
                label={format.date(date)}
                chosen={chosen === date}
                onPress={() => choose(date)}
                testID={`start-${date}`}
              />
            ))}
          </Column>
        </Sheet>
      )}
      {sheet === 'dates' && (
        <Sheet title={t('annual.allDates', { count })} onClose={close}>
          {dates.map((date, position) => (
            <FactRow key={date} label={`${position + 1}.`} value={format.date(date)} />
          ))}
        </Sheet>
      )}
    </AppCard>
  );
}
