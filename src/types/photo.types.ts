import type { ReactElement } from 'react';
import type { PhotoDetails } from '#domain/photo';

/** A card's cover has no size, and a draft's photo only its local URL. */
export type ShownPhoto = Pick<PhotoDetails, 'url'> & Partial<PhotoDetails>;

export interface PagerProps {
  page: number;
  onPageChange: (page: number) => void;
  /** Leaves swipes to the page itself. */
  locked?: boolean;
  /** In a browser, it then takes the arrow keys wherever the focus is. */
  fullScreen?: boolean;
  children: ReactElement[];
}
