import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { RADIUS, SPACING } from '@/ui/tokens';
import { getCategoryIcon } from '../category-appearances';

interface CategoryTileProps {
  category: string;
  color: string;
  backgroundColor: string;
}

export function CategoryTile({ category, color, backgroundColor }: CategoryTileProps): ReactNode {
  return (
    <View style={{ padding: SPACING.sm, borderRadius: RADIUS.small, backgroundColor }}>
      <Icon icon={getCategoryIcon(category)} color={color} />
    </View>
  );
}
