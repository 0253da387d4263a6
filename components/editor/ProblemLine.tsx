// The inline error of one part of the editor.
import type { ReactElement } from 'react';

import type { SlipProblem } from '../../domain/validation';
import { useShownProblem } from '../../hooks/editorContext';
import { useWording } from '../../hooks/useWording';
import { ErrorLine } from '../common/messages';

export function ProblemLine({ problems }: { problems: readonly SlipProblem[] }): ReactElement {
  const { t } = useWording();
  const problem = useShownProblem(problems);
  return <ErrorLine text={problem && t(`problem.${problem}`)} />;
}
