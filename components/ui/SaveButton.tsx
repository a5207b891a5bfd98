import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { reasonOf } from '@/lib/text/errors';

import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  label: string;
  submit: () => Promise<void>;
  /** The screen is still there while it slides away, and must not save a second time. */
  isSaved: boolean;
}

/** A form's main action. A double tap saves once, and a failure shows above the button. */
export function SaveButton({ label, submit, isSaved }: Props) {
  const isSaving = useRef(false);
  const { mutate, error } = useMutation({
    mutationFn: () => submit(),
    onSettled: () => {
      isSaving.current = false;
    },
  });

  function save() {
    if (isSaving.current) return;
    isSaving.current = true;
    mutate();
  }

  return (
    <>
      {error && <Notice tone="error" title="Not saved" body={reasonOf(error)} />}
      <Button kind="main" label={label} busy={isSaved} onPress={save} />
    </>
  );
}
