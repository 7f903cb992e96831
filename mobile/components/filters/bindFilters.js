/** Gives a function from a filter's name to its pill's `value` and `onChange`. */
export const bindFilters = (filters, setFilters) => (name) => ({
  value: filters[name],
  onChange: (value) => setFilters({ [name]: value }),
});
