import Copy from '@material-design-icons/svg/outlined/content_copy.svg';
import Flag from '@material-design-icons/svg/outlined/flag.svg';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Message } from '#domain/message';
import { ActionMenu } from '../../components/ActionMenu';
import { showToast } from '../../libs/feedback/toast';
import { useReport } from '../../libs/safety/useReport';
import { copyText } from '../../services/clipboard.service';

interface Props {
  message: Message;
  isOwn: boolean;
  visible: boolean;
  onClose: () => void;
}

export function MessageMenu({ message, isOwn, ...menu }: Props) {
  const { t } = useTranslation();
  const report = useReport();

  async function copy() {
    const isCopied = await copyText(message.body);
    showToast(t(isCopied ? 'chat.message.copied' : 'chat.message.notCopied'));
  }

  const actions = compact([
    message.body !== '' && {
      label: t('chat.message.copy'),
      icon: Copy,
      onPress: copy,
    },
    !isOwn && {
      label: t('chat.message.report'),
      icon: Flag,
      onPress: () => report({ targetType: 'message', targetId: message.id }),
    },
  ]);
  return (
    <ActionMenu {...menu} title={t('chat.message.menu')} actions={actions} />
  );
}
