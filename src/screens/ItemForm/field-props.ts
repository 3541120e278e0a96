import type { UseFormReturn } from 'react-hook-form';
import type { ItemValues } from '../../libs/items/item-values';

export interface FieldProps {
  form: UseFormReturn<ItemValues>;
  values: ItemValues;
  errorAt: (field: string) => string | undefined;
}
