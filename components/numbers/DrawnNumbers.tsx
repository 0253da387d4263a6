// One lottery's result: balls, a number, or each ending under its class.
import type { ReactElement } from 'react';

import { playsGrid, type DrawnResult } from '../../domain/hits';
import { playsEndings, type WinRule } from '../../domain/lotteries';
import { useWording } from '../../hooks/useWording';
import { GAP } from '../../theme/tokens';
import { Column, Row } from '../common/layout';
import { Note } from '../common/Txt';
import { Balls } from './Balls';
import { Digits } from './Digits';

export function DrawnNumbers({
  rule,
  result,
}: {
  rule: WinRule;
  result: DrawnResult;
}): ReactElement {
  const { t } = useWording();
  const { numbers, extraNumbers, superNumber, digits } = result;
  if (playsGrid(rule))
    return (
      <Balls kind={rule} numbers={numbers} extraNumbers={extraNumbers} superNumber={superNumber} />
    );
  if (!playsEndings(rule)) return <Digits digits={digits[0]} />;
  const endings = [...digits].sort((a, b) => a.length - b.length);
  return (
    <Row wrap gap="m" style={{ rowGap: GAP.xs }}>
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
