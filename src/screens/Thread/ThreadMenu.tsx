import More from '@material-design-icons/svg/filled/more_horiz.svg';
import Block from '@material-design-icons/svg/outlined/block.svg';
import Flag from '@material-design-icons/svg/outlined/flag.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicUser } from '#domain/user';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { confirmAndBlock } from '../../libs/safety/blocks';
import { useReport } from '../../libs/safety/useReport';

export function ThreadMenu({ other }: { other: PublicUser }) {
  const { t } = useTranslation();
  const report = useReport();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={More}
        label={t('chat.thread.menu')}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={other.displayName}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('safety.report.action'),
            icon: Flag,
            onPress: () => report({ targetType: 'user', targetId: other.id }),
          },
          {
            label: t('safety.block.action'),
            icon: Block,
            destructive: true,
            onPress: () => confirmAndBlock(other),
          },
        ]}
      />
    </>
  );
}
