import { Pill } from '../ui';

// The pill of a filter that has a sheet of its own. It shows the `name` of its value in place of its label.
const NamedPill = ({ label, name, value, onChange, ...pill }) => (
  <Pill
    opens
    label={name || label}
    aria-label={name ? `${label}: ${name}` : label}
    active={Boolean(value)}
    onClear={value ? () => onChange(null) : undefined}
    {...pill}
  />
);

export default NamedPill;
