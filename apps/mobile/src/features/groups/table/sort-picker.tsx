import { useLingui } from '@lingui/react/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Dialog } from '@/ui/dialog';
import { Row } from '@/ui/layout';
import type { MemberColumn } from '../columns';
import { SORT_DIRECTIONS } from './sort-directions';
import type { MemberSort } from './use-member-sort';

/** Replaces SortButtons where a column is narrower than the minimum touch target. */
export function SortPicker({ sort }: { sort: MemberSort }): ReactNode {
  const { t } = useLingui();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { icon, label: directionMessage } = SORT_DIRECTIONS[sort.direction];
  const direction = t(directionMessage);
  const { label } = sort.column;

  function selectColumn(column: MemberColumn): void {
    if (column.id !== sort.column.id) sort.selectColumn(column);
    setIsDialogOpen(false);
  }

  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t`Sort by: ${label}`}
        onPress={() => setIsDialogOpen(true)}
        style={{ flex: 1 }}
      />
      <IconButton
        variant="secondary"
        icon={icon}
        label={t`Reverse the order. Now ${direction}`}
        onPress={() => sort.selectColumn(sort.column)}
      />
      {isDialogOpen && (
        <Dialog title={t`Sort by`} onClose={() => setIsDialogOpen(false)}>
          <Row role="radiogroup" aria-label={t`Sort by`} wrap>
            {sort.columns.map((column) => (
              <Chip
                key={column.id}
                icon={ArrowUpDown}
                label={column.label}
                isSelected={column.id === sort.column.id}
                onPress={() => selectColumn(column)}
              />
            ))}
          </Row>
        </Dialog>
      )}
    </Row>
  );
}
