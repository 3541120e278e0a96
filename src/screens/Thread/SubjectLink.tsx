import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Thread } from '#domain/thread';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/Photo';
import { RADIUS, SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';

export function SubjectLink({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const { subject, subjectType, subjectId } = thread;
  return (
    <View style={styles.bar}>
      {subject ? (
        <ListRow
          left={<Photo {...subject.cover} size="thumb" style={styles.photo} />}
          title={subject.title}
          subtitle={t(`chat.thread.open.${subjectType}`)}
          onPress={() => linkTo(`/${subjectType}/${subjectId}`)}
        />
      ) : (
        <ListRow title={t(`chat.thread.gone.${subjectType}`)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    paddingHorizontal: SPACE.list,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  photo: { width: 44, height: 44, borderRadius: RADIUS.thumb },
}));
