import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FormTextField } from '../FormTextField';

/** The props of a FormTextField that comes with its own label. */
export type FieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
> & { label?: string };
