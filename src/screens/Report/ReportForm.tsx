import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { safetyApi } from '#domain/api/safety';
import { TEXT_LENGTH } from '#domain/limits';
import {
  newReportSchema,
  REPORT_REASONS,
  type ReportTarget,
} from '#domain/report';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { showToast } from '../../libs/feedback/toast';
import { useCallForm } from '../../libs/hooks/useCallForm';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { callApi } from '../../services/api.service';

export function ReportForm({ target }: { target: ReportTarget }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useCallForm(newReportSchema, target, async body => {
    await callApi(safetyApi.createReport, { body });
    showToast(t('safety.report.sent'));
    goBack();
  });
  const reason = useController({ control: form.control, name: 'reason' });

  return (
    <FormLayout
      footer={<SubmitButton form={form} label={t('safety.report.send')} />}
    >
      <ChipGroup
        exclusive
        label={t('safety.report.reason')}
        error={reason.fieldState.error && t('safety.report.chooseReason')}
      >
        {REPORT_REASONS.map(value => (
          <Chip
            key={value}
            exclusive
            label={t(`safety.reasons.${value}`)}
            selected={value === reason.field.value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('safety.report.note')}
        maxCharacters={TEXT_LENGTH.reportNote.max}
      />
      <AppText variant="hint" tone="muted">
        {t('safety.report.hint')}
      </AppText>
    </FormLayout>
  );
}
