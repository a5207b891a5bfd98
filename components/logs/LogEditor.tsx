import { useEffect, useRef } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { FormField, Notice, SaveButton, Screen, Segments, useLeaveGuard } from '@/components/ui';
import { logTextProblem } from '@/contract/rules';
import { entryOf, formOf } from '@/lib/logs/logForm';
import { logTypeLabel, logTypesFor, type LogEntry, type LogSubject } from '@/lib/logs/ownLog';

import { DayField } from './DayField';
import { FindFields } from './FindFields';
import { OWN_LOOKS } from './logLook';

interface Props {
  title: string;
  subject: LogSubject;
  initial: LogEntry;
  /** The template's text. It follows the type and the date until the user changes the text. */
  prefill?: (entry: Pick<LogEntry, 'type' | 'date'>) => string;
  /** Unsaved content from an earlier visit, shown instead of `initial`. */
  restoredEntry?: LogEntry | null;
  /** Receives the unsaved content after each change, or null when there is none to keep. */
  onUnsavedChange?: (entry: LogEntry | null) => void;
  save: (entry: LogEntry) => Promise<void>;
}

export function LogEditor(props: Props) {
  const { title, subject, initial, prefill, restoredEntry, onUnsavedChange, save } = props;
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    defaultValues: formOf(restoredEntry ?? initial),
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const hasUnsavedChanges = formState.isDirty || Boolean(restoredEntry);
  const leave = useLeaveGuard(hasUnsavedChanges, () => onUnsavedChange?.(null));

  const formValues = useWatch({ control });
  const isSavingOrSaved = formState.isSubmitting || formState.isSubmitSuccessful;
  useEffect(() => {
    if (isSavingOrSaved) return;
    onUnsavedChange?.(hasUnsavedChanges ? entryOf(getValues()) : null);
  }, [formValues, isSavingOrSaved, hasUnsavedChanges, getValues, onUnsavedChange]);

  const prefilled = prefill?.(getValues());
  const lastPrefilled = useRef(initial.text);
  useEffect(() => {
    if (prefilled === undefined || getValues('text') !== lastPrefilled.current) return;
    lastPrefilled.current = prefilled;
    setValue('text', prefilled);
  }, [prefilled, getValues, setValue]);

  const submit = handleSubmit(async (form) => {
    await save(entryOf(form));
    leave();
  });
  const types = logTypesFor(subject.cacheType).map((value) => ({
    value,
    label: logTypeLabel(value, subject.cacheType),
    icon: OWN_LOOKS[value].icon,
  }));

  return (
    <Screen
      title={title}
      subtitle={subject.cacheName}
      footer={
        <SaveButton label="Save draft" submit={submit} isSaved={formState.isSubmitSuccessful} />
      }
    >
      {restoredEntry && (
        <Notice tone="neutral" icon="time-outline" title="Your unfinished log was kept" />
      )}
      <Segments label="Log type" options={types} value={type} onChange={setType} />
      <DayField control={control} />
      <FormField
        control={control}
        name="text"
        label="Log text"
        multiline
        problem={(_, form) => logTextProblem(form)}
      />
      {type === 'found' && <FindFields control={control} subject={subject} />}
    </Screen>
  );
}
