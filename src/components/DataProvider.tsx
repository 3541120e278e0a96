import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { queryClient } from '../libs/queries/query-client';
import { keepInStep, restoreData } from '../libs/start-up';

type Progress = 'restoring' | 'ready' | { fault: unknown };

/** Holds its children back until what is stored can be read at once. */
export function DataProvider({ children }: { children: ReactNode }) {
  const [progress, setProgress] = useState<Progress>('restoring');
  const isReady = progress === 'ready';

  useEffect(() => {
    restoreData().then(
      () => setProgress('ready'),
      (fault: unknown) => setProgress({ fault }),
    );
  }, []);

  useEffect(() => (isReady ? keepInStep() : undefined), [isReady]);

  if (typeof progress === 'object') {
    throw progress.fault;
  }
  return (
    <QueryClientProvider client={queryClient}>
      {isReady && children}
    </QueryClientProvider>
  );
}
