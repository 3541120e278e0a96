import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { safetyApi } from '#domain/api/safety';
import type { ModerationAction, QueuedReport } from '#domain/report';
import { Button } from '../../components/Button';
import { showToast } from '../../libs/feedback/toast';
import { refreshCalls } from '../../libs/queries/api-queries';
import { describeError } from '../../libs/utils/error.utils';
import { callApi } from '../../services/api.service';

const SANCTIONS: ModerationAction[] = ['hide', 'suspend'];

function actionsFor({ status, targetState, owner }: QueuedReport) {
  return compact<ModerationAction | false | null>([
    status === 'open' && 'dismiss',
    targetState !== 'deleted' && (targetState === 'hidden' ? 'unhide' : 'hide'),
    owner && (owner.suspended ? 'reinstate' : 'suspend'),
  ]);
}

/** What a moderator can do about a report, and undo. */
export function Rulings({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const ruling = useMutation({
    async mutationFn(action: ModerationAction) {
      const params = { id: report.id };
      await callApi(safetyApi.settleReport, { params, body: { action } });
      showToast(t(`safety.moderation.done.${action}`));
    },
    onError: error => showToast(describeError(error)),
    onSettled: () => refreshCalls(safetyApi.listReports),
  });

  return (
    <View style={styles.buttons}>
      {actionsFor(report).map(action => (
        <Button
          key={action}
          compact
          variant={SANCTIONS.includes(action) ? 'action' : 'outline'}
          label={t(`safety.moderation.actions.${action}`)}
          disabled={ruling.isPending}
          onPress={() => ruling.mutate(action)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
