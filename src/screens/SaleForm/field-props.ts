import type { UseFormReturn } from 'react-hook-form';
import type { SaleValues } from '../../libs/posting/sale-values';

export interface FieldProps {
  form: UseFormReturn<SaleValues>;
  values: SaleValues;
  errorAt: (field: string) => string | undefined;
}
