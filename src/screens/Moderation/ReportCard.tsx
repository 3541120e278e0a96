import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QueuedReport } from '#domain/report';
import { AppText } from '../../components/AppText';
import { OpenablePhoto } from '../../components/photos/OpenablePhoto';
import { useFromNow } from '../../libs/clock/useNow';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { formatTimeAgo, joinFacts } from '../../libs/utils/format.utils';
import { Rulings } from './Rulings';

export function ReportCard({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const when = useFromNow(now => formatTimeAgo(report.createdAt, now));
  const { owner, targetState, note } = report;
  const name = owner?.displayName ?? t('chat.deletedUser');
  const standing = joinFacts(
    targetState !== 'shown' && t(`safety.moderation.states.${targetState}`),
    owner?.suspended && t('safety.moderation.suspended'),
  );

  return (
    <View role="article" style={styles.card}>
      <View>
        <AppText role="heading" variant="calloutStrong">
          {joinFacts(
            t(`safety.moderation.targets.${report.targetType}`),
            t(`safety.reasons.${report.reason}`),
          )}
        </AppText>
        <AppText variant="hint" tone="soft">
          {joinFacts(t('safety.moderation.owner', { name }), when)}
        </AppText>
        {standing ? (
          <AppText variant="hintStrong" tone="brandText">
            {standing}
          </AppText>
        ) : null}
      </View>
      {report.reportedText ? (
        <AppText selectable style={styles.quote}>
          {report.reportedText}
        </AppText>
      ) : null}
      {report.reportedPhotos.length > 0 && (
        <View style={styles.photos}>
          {report.reportedPhotos.map((url, index) => (
            <OpenablePhoto
              key={index}
              url={url}
              size="thumb"
              label={t('safety.moderation.photo', { number: index + 1 })}
              style={styles.photo}
            />
          ))}
        </View>
      )}
      {note ? (
        <AppText tone="soft">{t('safety.moderation.note', { note })}</AppText>
      ) : null}
      <Rulings report={report} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  quote: {
    padding: 12,
    borderRadius: RADIUS.thumb,
    backgroundColor: palette.page,
  },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  photo: { width: 72, height: 72, borderRadius: RADIUS.thumb },
}));
