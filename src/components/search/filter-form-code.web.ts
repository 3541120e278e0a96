import { onDemand } from '../on-demand.web';

/** Keeps the form library off the way to the first sales. */
export const FilterForm = onDemand(
  async () => (await import('./FilterForm')).FilterForm,
);
