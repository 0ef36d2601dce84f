import type { ReactElement } from 'react';
import { IconButton } from './buttons';
import { Row } from './layout';
import { Text } from './Text';

/** Editable rows are slow to mount, so a long run of them is shown a page at a time. */
export const PAGE_ROWS = 20;

export const pageOf = (index: number, pageRows = PAGE_ROWS): number =>
  Math.max(0, Math.floor(index / pageRows));

interface Props {
  /** In the plural. */
  noun: string;
  count: number;
  page: number;
  pageRows?: number;
  onChange: (page: number) => void;
}

export function Pager({ noun, count, page, pageRows = PAGE_ROWS, onChange }: Props): ReactElement | null {
  if (count <= pageRows) return null;
  return (
    <Row>
      <IconButton
        repeats
        icon="back"
        label={`Earlier ${noun}`}
        disabled={page === 0}
        onPress={() => onChange(page - 1)}
      />
      <IconButton
        repeats
        icon="forward"
        label={`Later ${noun}`}
        disabled={page === pageOf(count - 1, pageRows)}
        onPress={() => onChange(page + 1)}
      />
      <Text>{`${page * pageRows + 1} to ${Math.min(count, (page + 1) * pageRows)} of ${count} ${noun}`}</Text>
    </Row>
  );
}
