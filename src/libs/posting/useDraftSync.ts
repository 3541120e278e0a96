import { useEffect, useEffectEvent } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { changesBetween, type Draft, type PostValues } from './draft';
import type { Drafts } from './draft-store';

/** Saves a form's changes, and takes on those that another tab has saved. */
export function useDraftSync<Values extends PostValues>(
  form: UseFormReturn<Values>,
  drafts: Drafts<Values>,
  opened: Draft<Values>,
  save: () => void,
) {
  const saveValues = useEffectEvent(save);

  useEffect(() => {
    let stored = drafts.find(opened.id)?.values ?? opened.values;
    let isFollowing = false;

    function follow() {
      const before = stored;
      stored = drafts.find(opened.id)?.values ?? before;
      const shown = form.getValues();
      const wanted = { ...shown, ...changesBetween(before, stored) };
      isFollowing = true;
      for (const [name, value] of Object.entries(
        changesBetween(shown, wanted),
      )) {
        form.setValue(name as Path<Values>, value);
      }
      isFollowing = false;
    }

    const stopFollowing = drafts.subscribe(follow);
    const stopSaving = form.subscribe({
      formState: { values: true },
      callback() {
        // Saving another tab's change again could overwrite its next one.
        if (!isFollowing) {
          saveValues();
        }
      },
    });
    return () => {
      stopFollowing();
      stopSaving();
    };
  }, [form, drafts, opened]);
}
