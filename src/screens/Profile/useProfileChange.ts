import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../libs/feedback/toast';
import { changeProfile } from '../../libs/session/account';
import { describeError } from '../../libs/utils/error.utils';

export function useProfileChange() {
  return useMutation({
    mutationFn: changeProfile,
    // Quick taps reach the server in the order they were made.
    scope: { id: 'profile' },
    onError: error => showToast(describeError(error)),
  });
}
