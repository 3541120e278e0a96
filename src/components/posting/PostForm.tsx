import Waiting from '@material-design-icons/svg/outlined/cloud_upload.svg';
import Alert from '@material-design-icons/svg/outlined/error_outline.svg';
import { minBy } from 'es-toolkit';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { useOnline } from '../../libs/hooks/useOnline';
import type { PostValues } from '../../libs/posting/draft';
import { findPhotoProblems } from '../../libs/posting/photo-problems';
import type { Problem } from '../../libs/posting/problem';
import type { DraftForm } from '../../libs/posting/useDraftForm';
import { useUser } from '../../libs/session/session';
import { useRequireAccount } from '../../libs/session/useRequireAccount';
import { COMPACT_FONT_SCALE, SPACE } from '../../libs/theme/measures';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FormLayout } from '../FormLayout';
import { Header } from '../Header';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';
import { SingleTaps } from '../SingleTaps';
import { AnchorsContext, FieldAnchor, useAnchors } from './FieldAnchor';
import { FormSection } from './FormSection';
import { PhotoField } from './PhotoField';
import { PublishFooter } from './PublishFooter';

/** The footer names what the seller can act on before what they can wait for. */
const URGENCY: Problem['kind'][] = ['wrong', 'missing', 'pending'];
const ACCOUNT = 'account';

interface Props<Values extends PostValues> {
  title: string;
  draft: DraftForm<Values>;
  /** Those of the children's fields, from top to bottom. */
  problems: Problem[];
  onPreview?: () => void;
  onPublished: (postId: string) => void;
  /** The sections that follow "1. Photos". */
  children: ReactNode;
}

/** The whole screen of a form that makes or edits a post. */
export function PostForm<Values extends PostValues>(props: Props<Values>) {
  const { title, draft, onPublished } = props;
  const { publishedId, isQueued, isSubmitting } = draft;

  const leave = useEffectEvent(onPublished);
  useEffect(() => {
    if (publishedId) {
      leave(publishedId);
    }
  }, [publishedId]);

  const body =
    isQueued && !isSubmitting ? (
      <Queued onEdit={draft.takeBack} />
    ) : (
      <Fields {...props} />
    );
  const savedNote = draft.isSaved && (
    <SavedNote hasFailed={draft.hasSaveFailed} />
  );
  return (
    <Screen header={<Header title={title} right={savedNote} />}>
      {publishedId ? <LoadingState /> : body}
    </Screen>
  );
}

function Fields<Values extends PostValues>({
  draft,
  problems,
  onPreview,
  children,
}: Props<Values>) {
  const { t } = useTranslation();
  const { anchors, scroll, content } = useAnchors();
  const requireAccount = useRequireAccount();
  const isOnline = useOnline();
  const standing = useUser()?.status ?? 'guest';
  const { photos, setback } = draft;

  const all = [
    ...findPhotoProblems(photos, isOnline && standing === 'active'),
    ...problems,
  ];
  if (standing !== 'active') {
    const kind = standing === 'guest' ? 'missing' : 'wrong';
    all.push({
      field: ACCOUNT,
      kind,
      reason: t(`posting.reasons.${standing}`),
    });
  }

  function goTo({ field }: Problem) {
    if (field === ACCOUNT) {
      void requireAccount();
      return;
    }
    Keyboard.dismiss();
    draft.pointAt(field);
    draft.form.setFocus(field as Path<Values>);
    anchors.scrollTo(field);
  }

  function publish() {
    Keyboard.dismiss();
    void draft.publish();
  }

  const photosHint =
    photos.photos.length > 1
      ? t('posting.photos.orderHint')
      : t('posting.photos.hint', { max: photos.max });
  return (
    <FormLayout
      ref={scroll}
      footer={
        <>
          {setback ? (
            <Banner kind="error" icon={Alert} message={setback} />
          ) : null}
          <PublishFooter
            problem={minBy(all, ({ kind }) => URGENCY.indexOf(kind))}
            isEdit={draft.original !== undefined}
            isBusy={draft.isSubmitting}
            onGoTo={goTo}
            onPreview={onPreview}
            onPublish={publish}
          />
        </>
      }
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.sections, draft.isSubmitting && styles.frozen]}
      >
        <AnchorsContext value={anchors}>
          <SingleTaps>
            <FieldAnchor name="photos">
              <FormSection
                number={1}
                title={t('posting.photos.title')}
                hint={photosHint}
              >
                <PhotoField
                  list={photos}
                  error={draft.errorAt('photos', all)}
                />
              </FormSection>
            </FieldAnchor>
            {children}
          </SingleTaps>
        </AnchorsContext>
      </View>
    </FormLayout>
  );
}

function SavedNote({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      tone={hasFailed ? 'error' : 'muted'}
      align="right"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.saved}
    >
      {t(hasFailed ? 'posting.draftNotSaved' : 'posting.draftSaved')}
    </AppText>
  );
}

function Queued({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon={Waiting}
      title={t(useOnline() ? 'posting.queued.sending' : 'posting.queued.title')}
      hint={t('posting.queued.hint')}
      action={{ label: t('posting.done'), onPress: goBack }}
    >
      <Button
        variant="link"
        label={t('posting.keepEditing')}
        onPress={onEdit}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.section },
  frozen: { opacity: 0.6, pointerEvents: 'none' },
  saved: { flexShrink: 1, paddingRight: 8 },
});
