import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { AppText } from './AppText';

interface Props {
  error?: string;
  hint?: string;
}

/** The line under a field: its error if it has one, or else its hint. */
export function FieldNote({ error, hint }: Props) {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText role="alert" variant="hint" tone="error">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="hint" tone="muted">
      {hint}
    </AppText>
  ) : null;
}
