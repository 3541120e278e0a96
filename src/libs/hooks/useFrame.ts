import { useEffect, useEffectEvent } from 'react';
import type { ServerFrame } from '#domain/api/socket';
import { onFrame, type FrameOf } from '../../services/socket.service';

/** Hears one type of socket frame while the component is mounted. */
export function useFrame<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: FrameOf<Type>) => void,
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => onFrame(type, frame => hear(frame)), [type]);
}
