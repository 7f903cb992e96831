import Pill from '../buttons/Pill';

// The pill that opens a filter. It shows the `name` of its value in place of its label.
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
