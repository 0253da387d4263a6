// One lottery's result: balls, or the digit strings that were drawn.
import type { ReactElement } from 'react';

import { playsGrid, type DrawnResult } from '../../domain/hits';
import type { WinRule } from '../../domain/lotteries';
import { Row } from '../common/layout';
import { Balls } from './Balls';
import { Digits } from './Digits';

export function DrawnNumbers({
  rule,
  result,
}: {
  rule: WinRule;
  result: DrawnResult;
}): ReactElement {
  const { numbers, extraNumbers, superNumber, digits } = result;
  if (playsGrid(rule))
    return (
      <Balls kind={rule} numbers={numbers} extraNumbers={extraNumbers} superNumber={superNumber} />
    );
  return (
    <Row wrap gap="m" style={{ rowGap: 0 }}>
      {[...digits]
        .sort((a, b) => a.length - b.length)
        .map((drawn, position) => (
          <Digits key={position} digits={drawn} />
        ))}
    </Row>
  );
}
