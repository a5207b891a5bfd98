import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import { reasonOf } from '@/lib/text/errors';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows a sheet, and gives the answer that its content picks, or undefined if it is closed. */
type Ask = <Answer>(
  title: string,
  content: (answer: (value?: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

const AskContext = createContext<Ask>(() => Promise.resolve(undefined));

export const useAsk = () => use(AskContext);

export function QuestionHost({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<ReactNode>(null);

  const ask: Ask = useCallback(
    (title, content) =>
      new Promise((resolve) => {
        const answer: Parameters<typeof content>[0] = (value) => {
          resolve(value);
          // Closing is deferred so that an immediate follow-up `ask` reuses the open modal.
          setTimeout(() => setSheet((shown) => (shown === asked ? null : shown)));
        };
        const asked = (
          <Sheet title={title} onClose={() => answer()}>
            {content(answer)}
          </Sheet>
        );
        setSheet(asked);
      }),
    [],
  );

  return (
    <AskContext value={ask}>
      {children}
      {sheet}
    </AskContext>
  );
}

interface Confirmation {
  title: string;
  body: string;
  yes: string;
  no?: string;
}

/** Asks before something that cannot be undone. */
export function useConfirm() {
  const ask = useAsk();
  return useCallback(
    ({ title, body, yes, no = 'Cancel' }: Confirmation) =>
      ask<true>(title, (answer) => (
        <>
          <Text color="inkSoft">{body}</Text>
          <Button kind="danger" label={yes} onPress={() => answer(true)} />
          <Button label={no} onPress={answer} />
        </>
      )),
    [ask],
  );
}

/** Runs an action that has no place of its own to show a failure. */
export function useAttempt() {
  const ask = useAsk();
  return useCallback(
    (action: () => Promise<unknown>) => {
      void action().catch((error: unknown) =>
        ask('That did not work', (answer) => (
          <>
            <Text color="inkSoft">{reasonOf(error)}</Text>
            <Button label="OK" onPress={answer} />
          </>
        )),
      );
    },
    [ask],
  );
}
