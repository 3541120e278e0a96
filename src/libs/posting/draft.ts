import { isEqual, pickBy, uniq } from 'es-toolkit';
import { v4 as uuid } from 'uuid';

export type PostValues = { title: string };

/** A photo has a `file` on the device, a `url` on the server, or both. */
export interface DraftPhoto {
  file?: string;
  url?: string;
}

export interface Content<Values> {
  photos: DraftPhoto[];
  values: Values;
}

export interface Draft<Values> extends Content<Values> {
  id: string;
  /** Chosen on the device, so that sending twice makes one post. */
  postId: string;
  /** The published post that this draft edits. */
  original?: Content<Values>;
  /** It has been in the outbox, where a reply may have been lost. */
  mayExist?: boolean;
  /** Why it came back from the outbox. */
  setback?: string;
}

/** What a form shows unless there is a draft to resume. */
export interface DraftStart<Values> {
  values: Values;
  photoUrls?: string[];
  /** The id of the published post to edit. */
  editOf?: string;
  /** Without this or `editOf`, the latest new draft is resumed. */
  draftId?: string;
}

export const contentOf = <Values>(
  start: DraftStart<Values>,
): Content<Values> => ({
  values: start.values,
  photos: uniq(start.photoUrls ?? []).map(url => ({ url })),
});

export const urlsOf = (photos: DraftPhoto[]) =>
  photos.flatMap(photo => photo.url ?? []);

export const changesBetween = <Fields extends object>(
  before: Fields,
  after: Fields,
) =>
  pickBy(after, (value, name) => !isEqual(value, before[name as keyof Fields]));

export function openDraft<Values extends PostValues>(
  drafts: Draft<Values>[],
  start: DraftStart<Values>,
): Draft<Values> {
  const { editOf, draftId } = start;
  const content = contentOf(start);
  if (editOf) {
    const edit = drafts.find(draft => draft.postId === editOf);
    return edit
      ? rebase(edit, start.values)
      : { ...content, id: uuid(), postId: editOf, original: content };
  }
  const resumed = drafts.find(draft =>
    draftId ? draft.id === draftId : !draft.original,
  );
  return resumed ?? { ...content, id: draftId ?? uuid(), postId: uuid() };
}

/** An old edit must not undo what has happened to the post since. */
function rebase<Values extends PostValues>(
  draft: Draft<Values>,
  latest: Values,
) {
  const { original, values } = draft;
  if (!original) {
    return draft;
  }
  return {
    ...draft,
    values: { ...latest, ...changesBetween(original.values, values) },
    original: { ...original, values: latest },
  };
}
