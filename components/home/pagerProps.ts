// What the carousel needs of a pager, on phones and on the web.
import type { ReactElement } from 'react';

export interface SwipePagerProps {
  index: number;
  onIndex: (index: number) => void;
  children: ReactElement[];
}
