import { useLingui } from '@lingui/react/macro';
import {
  getCategoryKey,
  listCategories,
  type Category,
  type EntryType,
} from '@money-quests/rules/budget';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { getCategoryIcon, useCategoryLabel } from '../category-appearances';
import { NewCategoryDialog } from './new-category-dialog';

const COLLAPSED_CATEGORY_COUNT = 7;

interface CategoryPickerProps {
  type: EntryType;
  usedCategories: Category[];
  selectedName: string;
  onSelect: (category: Category) => void;
}

export function CategoryPicker({
  type,
  usedCategories,
  selectedName,
  onSelect,
}: CategoryPickerProps): ReactNode {
  const { t } = useLingui();
  const getCategoryLabel = useCategoryLabel();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [newCategories, setNewCategories] = useState<Category[]>([]);
  const categories = listCategories(type, [...newCategories, ...usedCategories]);
  const visibleCategories = categories.filter(
    ({ name }, index) => isExpanded || index < COLLAPSED_CATEGORY_COUNT || name === selectedName,
  );

  function addCategory(name: string): void {
    const newCategory = { type, name, bucket: null };
    const key = getCategoryKey(newCategory);
    const existingCategory = categories.find((category) => getCategoryKey(category) === key);
    if (!existingCategory) setNewCategories([newCategory, ...newCategories]);
    onSelect(existingCategory ?? newCategory);
    setIsDialogOpen(false);
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t`Category`} gap="xs" wrap>
        {visibleCategories.map((category) => (
          <Chip
            key={category.name}
            label={getCategoryLabel(category.name)}
            icon={getCategoryIcon(category.name)}
            isSelected={category.name === selectedName}
            onPress={() => onSelect(category)}
          />
        ))}
        {visibleCategories.length < categories.length ? (
          <Chip label={t`More`} icon={Ellipsis} onPress={() => setIsExpanded(true)} />
        ) : (
          <Chip label={t`New category`} icon={Plus} onPress={() => setIsDialogOpen(true)} />
        )}
      </Row>
      {isDialogOpen && (
        <NewCategoryDialog onAdd={addCategory} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
