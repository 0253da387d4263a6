// One lottery's result: balls, a number, or each ending under its class.
import type { ReactElement } from 'react';

import { gridKindOf, type DrawnResult } from '../../domain/games/hits';
import { playsEndings } from '../../domain/games/lotteries';
import { type WinRule } from '../../domain/games/tables';
import { useI18n } from '../../hooks/useI18n';
import { SPACING } from '../../theme/tokens';
import { Note } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { Balls } from './Balls';
import { Digits } from './Digits';

export function DrawnNumbers({
  rule,
  result,
}: {
  rule: WinRule;
  result: DrawnResult;
}): ReactElement {
  const { t } = useI18n();
  const { numbers, extraNumbers, superNumber, digits } = result;
  const kind = gridKindOf(rule);
  if (kind)
    return (
      <Balls kind={kind} numbers={numbers} extraNumbers={extraNumbers} superNumber={superNumber} />
    );
  if (!playsEndings(rule)) return <Digits digits={digits[0]} />;
  const endings = [...digits].sort((a, b) => a.length - b.length);
  return (
    <Row wrap gap="m" style={{ rowGap: SPACING.xs }}>
      {endings.map((ending, position) => (
        <Column key={position} gap="none" testID="ending">
          <Note size="small">
            {t('results.shortClass', { class: ending.length - endings[0].length + 1 })}
          </Note>
          <Digits digits={ending} />
        </Column>
      ))}
    </Row>
  );
}
