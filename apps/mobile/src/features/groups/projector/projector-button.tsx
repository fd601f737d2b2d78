import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { getProjectorHref } from '../routes';

export function ProjectorButton({ groupId }: { groupId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Button
      icon={Presentation}
      label={t`Projector view`}
      onPress={() => router.navigate(getProjectorHref(groupId))}
    />
  );
}
