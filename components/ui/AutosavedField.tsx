import { useState } from 'react';

import { LIMITS } from '@/contract/limits';
import { lengthProblem } from '@/contract/rules';
import { reasonOf } from '@/lib/text/errors';

import { Field, type FieldProps } from './Field';
import { useLeaveGuard } from './leaving';

interface Props extends Pick<FieldProps, 'label' | 'hideLabel' | 'help' | 'placeholder'> {
  initial: string;
  save: (text: string) => Promise<void>;
}

/** Saves at every keystroke, so there is nothing to lose when the screen or the app closes. */
export function AutosavedField({ initial, save, ...field }: Props) {
  const [text, setText] = useState(initial);
  const [failure, setFailure] = useState<string>();
  const problem = lengthProblem(text, LIMITS.textCharacters) ?? failure;
  useLeaveGuard(problem !== undefined);

  function change(typed: string) {
    setText(typed);
    if (lengthProblem(typed, LIMITS.textCharacters)) return;
    save(typed).then(
      () => setFailure(undefined),
      (error: unknown) => setFailure(reasonOf(error)),
    );
  }

  const error = problem && `Not saved. ${problem}`;
  return <Field multiline value={text} onChangeText={change} error={error} {...field} />;
}
