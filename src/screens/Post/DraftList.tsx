import NoPhoto from '@material-design-icons/svg/outlined/image.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { DraftPhotoImage } from '../../components/posting/DraftPhotoImage';
import { askToConfirm } from '../../libs/feedback/confirm';
import { useOnline } from '../../libs/hooks/useOnline';
import type { Draft, PostValues } from '../../libs/posting/draft';
import type { Posts } from '../../libs/posting/posts';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { joinFacts } from '../../libs/utils/format.utils';
import { useStore } from '../../libs/utils/store.utils';

interface Props<Values extends PostValues> {
  posts: Posts<Values>;
  /** `editOf` is the id of the published post that the draft changes, if any. */
  onOpen: (draftId: string, editOf?: string) => void;
}

/** The unfinished and the waiting posts of one kind. */
export function DraftList<Values extends PostValues>(props: Props<Values>) {
  return useStore(props.posts.drafts).map(draft => (
    <DraftCard key={draft.id} draft={draft} {...props} />
  ));
}

function DraftCard<Values extends PostValues>({
  draft,
  posts,
  onOpen,
}: Props<Values> & { draft: Draft<Values> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, postId, original, setback } = draft;
  const [cover] = draft.photos;
  const title = draft.values.title.trim() || t('posting.drafts.untitled');
  const isQueued = useStore(posts.queue).some(write => write.id === id);
  const queuedStatus = t(
    useOnline() ? 'posting.queued.sending' : 'posting.queued.title',
  );
  const draftStatus = t(
    original ? 'posting.drafts.edit' : 'posting.drafts.draft',
  );

  async function resume() {
    if (isQueued) {
      await posts.takeBack(id);
    }
    onOpen(id, original && postId);
  }

  async function discard() {
    const isSure = await askToConfirm({
      title: t('posting.drafts.discardQuestion'),
      message: t('posting.drafts.discardWarning'),
      confirmLabel: t('posting.drafts.discard'),
      destructive: true,
    });
    if (isSure) {
      await posts.discard(id);
    }
  }

  const resumeLabel = t(
    isQueued ? 'posting.keepEditing' : 'posting.drafts.resume',
  );
  const discardLabel = t('posting.drafts.discard');
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.cover}>
          <Icon source={NoPhoto} tone="muted" />
          {cover && <DraftPhotoImage {...cover} />}
        </View>
        <View style={styles.fill}>
          <AppText variant="calloutStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="hint" tone="soft">
            {joinFacts(
              t(`posting.${posts.kind}.name`),
              isQueued ? queuedStatus : draftStatus,
            )}
          </AppText>
        </View>
      </View>
      {setback ? (
        <AppText variant="hint" tone="error">
          {setback}
        </AppText>
      ) : null}
      <View style={styles.row}>
        <Button
          compact
          variant="outline"
          label={discardLabel}
          spokenLabel={t('posting.drafts.actOn', {
            action: discardLabel,
            title,
          })}
          onPress={discard}
        />
        <Button
          compact
          label={resumeLabel}
          spokenLabel={t('posting.drafts.actOn', {
            action: resumeLabel,
            title,
          })}
          onPress={resume}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.uploadEdge,
    backgroundColor: palette.page,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  cover: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.thumb,
    backgroundColor: palette.placeholder,
  },
}));
