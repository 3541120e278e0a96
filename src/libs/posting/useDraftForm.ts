import { cloneDeep, isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';
import { get, useForm, type DefaultValues } from 'react-hook-form';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { currentUser, useUser } from '../session/session';
import { useStore } from '../utils/store.utils';
import {
  contentOf,
  openDraft,
  type DraftStart,
  type PostValues,
} from './draft';
import type { Posts } from './posts';
import type { Problem } from './problem';
import { useDraftPhotos } from './useDraftPhotos';
import { useDraftSync } from './useDraftSync';

/** A form whose every change is stored as a draft, and sent by the outbox. */
export function useDraftForm<Values extends PostValues>(
  posts: Posts<Values>,
  start: DraftStart<Values>,
) {
  const { drafts, queue } = posts;
  const userId = useUser()?.id;
  const ownerId = useRef(userId);
  ownerId.current ??= userId;
  const [opened] = useState(() => openDraft(drafts.get(), start));
  const [untouched] = useState(() => contentOf(start));
  const { id, original } = opened;
  const stored = useStore(drafts).find(draft => draft.id === id);
  const isQueued = useStore(queue).some(write => write.id === id);
  const lastSent = useStore(posts.lastSent);
  const publishedId = lastSent?.id === id ? lastSent.postId : undefined;

  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [pointedAt, pointAt] = useState<string>();
  const form = useForm<Values>({
    defaultValues: opened.values as DefaultValues<Values>,
  });
  const { touchedFields } = form.formState;

  const latest = () => ({
    ...(drafts.find(id) ?? opened),
    original,
    values: cloneDeep(form.getValues()),
  });
  const readPhotos = () => (drafts.find(id) ?? untouched).photos;

  /** A photo or a pin can arrive after Publish, or after the session has ended. */
  const isClosed = () =>
    queue.get().some(write => write.id === id) ||
    posts.lastSent.get()?.id === id ||
    (ownerId.current !== undefined && ownerId.current !== currentUser()?.id);

  function save(photos = readPhotos()) {
    if (isClosed()) {
      return;
    }
    const draft = { ...latest(), photos };
    const isUntouched = isEqual({ values: draft.values, photos }, untouched);
    (isUntouched ? drafts.remove(id) : drafts.put(draft)).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  useDraftSync(form, drafts, opened, save);

  const photos = useDraftPhotos({
    photos: readPhotos(),
    max: posts.maxPhotos,
    read: readPhotos,
    write: save,
    upload: file => drafts.uploadPhoto(id, file),
  });

  async function publish() {
    setIsSubmitting(true);
    try {
      await drafts.put({
        ...latest(),
        photos: readPhotos(),
        setback: undefined,
      });
      await queue.submit(id, id);
    } catch {
      showToast(t('posting.storageFull'));
    } finally {
      setIsSubmitting(false);
    }
  }

  /** What to say beside a field, given all of the form's problems. */
  function errorAt(field: string, problems: Problem[]) {
    const problem = problems.find(each => each.field === field);
    const wasVisited = pointedAt === field || get(touchedFields, field);
    return problem?.kind === 'wrong' || wasVisited
      ? problem?.message
      : undefined;
  }

  return {
    form,
    // The form changes its values in place, which would defeat comparing them.
    values: cloneDeep(form.watch()),
    original: original?.values,
    photos,
    setback: stored?.setback,
    isSaved: stored !== undefined,
    hasSaveFailed,
    isSubmitting,
    isQueued,
    publishedId,
    errorAt,
    pointAt,
    publish,
    takeBack: () => posts.takeBack(id),
  };
}

export type DraftForm<Values extends PostValues> = ReturnType<
  typeof useDraftForm<Values>
>;
