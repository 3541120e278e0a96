import { useTranslation } from 'react-i18next';
import type { Seller } from '#domain/user';
import { follows } from '../../libs/saved/marks';
import { useMark } from '../../libs/saved/useMarks';
import { useUser } from '../../libs/session/session';
import { Button } from '../Button';

export function FollowButton({ seller }: { seller: Seller }) {
  const { t } = useTranslation();
  const { isOn, toggle } = useMark(follows, seller, seller.following);
  if (useUser()?.id === seller.id) {
    return null;
  }
  return (
    <Button
      compact
      variant={isOn ? 'action' : 'outline'}
      label={t(isOn ? 'market.following' : 'market.follow')}
      onPress={toggle}
    />
  );
}
