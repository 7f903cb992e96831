import { readAhead } from '../../stores/readAhead';

/**
 * Gives a function from a filter's name to its pill's `value` and `onChange`.
 * With `queryFor(filters)`, a change waits a moment for its results. That suits a search and a FilterPill, not a picker.
 */
export const bindFilters = (filters, setFilters) => (name, queryFor) => ({
  value: filters[name],
  onChange: (value) => {
    const change = () => setFilters({ [name]: value });
    return queryFor ? readAhead(queryFor({ ...filters, [name]: value || undefined })).then(change) : change();
  },
});
