import { useLingui } from '@lingui/react/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Dialog } from '@/ui/dialog';
import { Row } from '@/ui/layout';
import type { MemberColumn } from '../columns';
import { getNextSortOrder, useMemberSort } from './member-sort';
import { SORT_DIRECTIONS } from './sort-directions';

/** Replaces SortButtons where a column is narrower than the minimum touch target. */
export function SortPicker(): ReactNode {
  const { t } = useLingui();
  const sort = useMemberSort();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { icon, label: directionMessage } = SORT_DIRECTIONS[sort.direction];
  const direction = t(directionMessage);
  const { id: sortColumnId, label } = sort.sortColumn;

  function selectColumn(column: MemberColumn): void {
    if (column.id !== sortColumnId) sort.setSortOrder(getNextSortOrder(column.id, null));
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
        onPress={() => sort.setSortOrder(getNextSortOrder(sortColumnId, sort.direction))}
      />
      {isDialogOpen && (
        <Dialog title={t`Sort by`} onClose={() => setIsDialogOpen(false)}>
          <Row role="radiogroup" aria-label={t`Sort by`} wrap>
            {sort.columns.map((column) => (
              <Chip
                key={column.id}
                icon={ArrowUpDown}
                label={column.label}
                isSelected={column.id === sortColumnId}
                onPress={() => selectColumn(column)}
              />
            ))}
          </Row>
        </Dialog>
      )}
    </Row>
  );
}
