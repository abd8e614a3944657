import type { ReactNode } from 'react';
import { ListItem } from './list-item.tsx';
import { Switch, type SwitchProps } from './switch.tsx';

export function SwitchItem({ subtitle, ...switchProps }: SwitchProps & { subtitle?: string }): ReactNode {
  return <ListItem title={switchProps.label} subtitle={subtitle} trailing={<Switch {...switchProps} />} />;
}
