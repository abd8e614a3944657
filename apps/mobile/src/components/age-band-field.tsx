import { ageBandSchema, type AgeBand } from '@social-story/core/story/answers-schema.ts';
import type { ReactNode } from 'react';
import { Column } from './column.tsx';
import { FieldLabel } from './field-label.tsx';
import { formatAgeBand } from './format-text.ts';
import { SegmentedControl } from './segmented-control.tsx';

const AGE_BAND_OPTIONS = ageBandSchema.options.map((value) => ({ value, label: formatAgeBand(value) }));

interface AgeBandFieldProps {
  label: string;
  value: AgeBand;
  onChange: (ageBand: AgeBand) => void;
}

export function AgeBandField(props: AgeBandFieldProps): ReactNode {
  return (
    <Column gap="sm">
      <FieldLabel label={props.label} />
      <SegmentedControl {...props} options={AGE_BAND_OPTIONS} />
    </Column>
  );
}
