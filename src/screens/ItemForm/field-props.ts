import type { UseFormReturn } from 'react-hook-form';
import type { ItemValues } from '../../libs/items/item-values';

/** A field gets only what it shows, so that typing in another does not render it. */
export interface FieldProps {
  form: UseFormReturn<ItemValues>;
  error?: string;
}
