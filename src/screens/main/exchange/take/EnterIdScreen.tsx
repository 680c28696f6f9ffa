import type { ReactElement } from 'react';
import IdEntry from './IdEntry';

export default function EnterIdScreen(): ReactElement {
  return <IdEntry />;
}
