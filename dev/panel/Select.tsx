import type { ReactElement } from 'react';

import { formatIdentifier } from './formatIdentifier';

interface SelectProps<Value> {
  name: string;
  values: Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  name,
  values,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <div className="field">
      <label htmlFor={name}>{formatIdentifier(name)}</label>
      <select
        id={name}
        value={value}
        onChange={(event) => onChange(values[event.target.selectedIndex])}
      >
        {values.map((option) => (
          <option key={option} value={option}>
            {formatIdentifier(option)}
          </option>
        ))}
      </select>
    </div>
  );
}
