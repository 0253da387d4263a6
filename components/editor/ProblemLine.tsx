// The inline error of one part of the editor.
import type { ReactElement } from 'react';

import type { SlipProblem } from '../../domain/slips/validation';
import { useShownProblem } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { ErrorLine } from '../common/messages';

export function ProblemLine({ problems }: { problems: readonly SlipProblem[] }): ReactElement {
  const { t } = useI18n();
  const problem = useShownProblem(problems);
  return <ErrorLine text={problem && t(`problem.${problem}`)} />;
}
