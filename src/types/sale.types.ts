import type { Sale, SaleCard, SaleMarks } from '#domain/sale';
import type { PublicUser } from '#domain/user';
import type { ShownPhoto } from './photo.types';

/** A card at first, and the whole sale once that has loaded. */
export type OpenedSale = SaleCard & Partial<Sale>;

/** What a card, a whole sale and a previewed draft have in common. */
export interface ShownSale extends Omit<
  SaleCard,
  'id' | 'sellerId' | 'cover' | keyof SaleMarks
> {
  cover: ShownPhoto;
  photoDetails?: ShownPhoto[];
  seller?: PublicUser;
}
