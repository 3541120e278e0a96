import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { messagingApi } from '#domain/api/messaging';
import type { SubjectRef } from '#domain/thread';
import { callApi } from '../../services/api.service';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { apiQuery } from '../queries/api-queries';
import { queryClient } from '../queries/query-client';
import { useRequireAccount } from '../session/useRequireAccount';
import { describeError } from '../utils/error.utils';
import { findCachedThread } from './threads';
import { setTypedText, typedTexts } from './typed-texts';

async function findOrOpenThread(subject: SubjectRef): Promise<string> {
  const thread =
    findCachedThread(subject) ??
    (await callApi(messagingApi.openThread, { body: subject }));
  const params = { id: thread.id };
  const { queryKey } = apiQuery(messagingApi.getThread, { params });
  queryClient.setQueryData(queryKey, thread);
  return thread.id;
}

/** Ways into the thread about a sale or an item. A guest signs in first. */
export function useMessageSeller(
  subjectType: SubjectRef['subjectType'],
  subjectId: string,
) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const opening = useMutation({
    mutationFn: findOrOpenThread,
    onError: error => showToast(describeError(error)),
  });

  async function open(suggestedText?: string) {
    function onSuccess(threadId: string) {
      if (suggestedText && !typedTexts.get()[threadId]) {
        setTypedText(threadId, suggestedText);
      }
      navigation.navigate('Thread', { threadId });
    }
    if (await requireAccount()) {
      opening.mutate({ subjectType, subjectId }, { onSuccess });
    }
  }

  return {
    message: () => open(),
    askForAddress: () => open(t('chat.askForAddress')),
    busy: opening.isPending,
  };
}
