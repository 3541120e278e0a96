import { isEqual, pick, pickBy } from 'es-toolkit';
import { memo, type FunctionComponent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { SaleValues } from '../../libs/posting/sale-values';

interface PartProps<Name extends keyof SaleValues> {
  form: UseFormReturn<SaleValues>;
  values: Pick<SaleValues, Name>;
  /** By the path of the field, such as `dates.0.end`. */
  errors: Record<string, string | undefined>;
}

/** A part that renders again only when the named values or their errors change. */
export function formPart<Name extends keyof SaleValues>(
  names: Name[],
  Part: FunctionComponent<PartProps<NoInfer<Name>>>,
) {
  const isOwn = (path: string) => names.some(name => path.startsWith(name));
  const shown = ({ values, errors }: PartProps<Name>) => [
    pick(values, names),
    pickBy(errors, (error, path) => error !== undefined && isOwn(path)),
  ];
  return memo(Part, (before, after) => isEqual(shown(before), shown(after)));
}
