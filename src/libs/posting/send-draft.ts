import { ApiError } from '../../services/api-error';
import { t } from '../i18n/i18n';
import { changesBetween, urlsOf, type Draft, type DraftPhoto } from './draft';
import type { Drafts } from './draft-store';

/** How one kind of post reaches the server. An ApiError returns it as a draft. */
export interface Publisher<Values, Body> {
  /** Fills in what could not be had offline. */
  complete?: (values: Values) => Promise<Values>;
  toBody: (values: Values, photoUrls: string[]) => Body;
  create: (id: string, body: Body, values: Values) => Promise<unknown>;
  change: (id: string, changes: Partial<Body>) => Promise<unknown>;
}

/** The position of a photo that the server no longer has. */
function sweptPhotoIn(error: unknown): number | undefined {
  const fields = (error instanceof ApiError && error.fields) || {};
  const [field, index] = Object.keys(fields)[0]?.split('.') ?? [];
  return field === 'photos' && index ? Number(index) : undefined;
}

/** Every step is safe to repeat. `checkWanted` rejects to call it off. */
export async function sendDraft<Values, Body extends object>(
  draft: Draft<Values>,
  drafts: Drafts<Values>,
  { complete, toBody, create, change }: Publisher<Values, Body>,
  checkWanted: () => Promise<void>,
) {
  const { id, postId, original, photos } = draft;
  const values = (await complete?.(draft.values)) ?? draft.values;
  await checkWanted();
  await drafts.revise(id, () => ({ values }));

  const uploaded = async ({ file, url }: DraftPhoto) => ({
    url: url ?? (file && (await drafts.uploadPhoto(id, file))),
  });

  async function sendWith(wanted: DraftPhoto[]) {
    const body = toBody(
      values,
      urlsOf(await Promise.all(wanted.map(uploaded))),
    );
    await checkWanted();
    if (original) {
      const before = toBody(original.values, urlsOf(original.photos));
      await change(postId, changesBetween(before, body));
      return;
    }
    await create(postId, body, values);
    // Repeating an id gives the first result, without the edits made since.
    if (draft.mayExist) {
      await change(postId, body);
    }
  }

  try {
    await sendWith(photos);
  } catch (error) {
    const index = sweptPhotoIn(error);
    if (index === undefined) {
      throw error;
    }
    if (!photos[index]?.file) {
      const message = t('posting.photos.swept', { number: index + 1 });
      throw new ApiError(400, { code: 'invalid', message });
    }
    await sendWith(photos.map(({ file, url }) => (file ? { file } : { url })));
  }
}
