import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../libs/hooks/useOnline';
import type { Problem } from '../../libs/posting/problem';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  /** What keeps the button disabled. */
  problem?: Problem;
  isEdit: boolean;
  isBusy: boolean;
  onGoTo: (problem: Problem) => void;
  onPreview?: () => void;
  onPublish: () => void;
}

export function PublishFooter({
  problem,
  isEdit,
  isBusy,
  onGoTo,
  onPreview,
  onPublish,
}: Props) {
  const { t } = useTranslation();
  const when = useOnline() ? 'now' : 'later';
  const tone = problem?.kind === 'wrong' ? 'error' : 'soft';

  return (
    <View>
      {problem && (
        <Tappable
          accessibilityHint={t('posting.reasons.hint')}
          onPress={() => onGoTo(problem)}
          style={styles.reason}
        >
          <AppText
            variant="hint"
            tone={tone}
            align="center"
            style={styles.words}
          >
            {problem.reason}
          </AppText>
          <Icon source={Chevron} size={16} tone={tone} />
        </Tappable>
      )}
      <View style={styles.buttons}>
        {onPreview && (
          <Button
            variant="outline"
            label={t('posting.preview.open')}
            onPress={onPreview}
            style={styles.preview}
          />
        )}
        <Button
          variant="brand"
          label={t(`posting.${isEdit ? 'save' : 'publish'}.${when}`)}
          disabled={problem !== undefined}
          busy={isBusy}
          onPress={onPublish}
          style={styles.publish}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -12,
  },
  words: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  preview: { flexGrow: 1 },
  publish: { flexGrow: 8, flexBasis: 150 },
});
