// A phone has all its code at hand. The browser's twin fetches this later.
export { FilterForm } from './FilterForm';
